import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { Layer, QuestionSheet } from '@/components/ui';
import { Toasts } from '@/components/ui/toasts';
import { queryClient } from '@/lib/cache';
import { PAPER_THEMES, useColors, useIsDark } from '@/lib/theme';

export function Providers({ children }: { children: ReactNode }): ReactElement {
  const isDark = useIsDark();
  const { page, card, line, action, title } = useColors();
  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider
        value={{
          ...base,
          colors: { ...base.colors, background: page, card, border: line, primary: action, text: title },
        }}
      >
        <PaperProvider theme={PAPER_THEMES[isDark ? 'dark' : 'light']}>
          <Layer>{children}</Layer>
          <QuestionSheet />
        </PaperProvider>
        <Toasts />
      </ThemeProvider>
    </QueryClientProvider>
  );
}
