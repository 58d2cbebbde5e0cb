import { createContext, use, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';
import { IdentityContext } from '@/lib/me';

/** A phone's open overlays, from the lowest up. In a browser each dialog takes the focus itself. */
const useStack = create<{ ids: string[] }>(() => ({ ids: [] }));
const OverlayId = createContext<string | undefined>(undefined);

/** Whether an overlay lies over this part of a phone's screen. */
export function useIsCovered(): boolean {
  const id = use(OverlayId);
  return useStack(({ ids }) => ids.length > 0 && ids.at(-1) !== id);
}

/** Hidden from screen readers while it is covered, since phones ignore `aria-modal`. */
export function Layer({ children }: { children: ReactNode }): ReactElement {
  // A view that is flattened only while uncovered would move its native children at each change.
  return (
    <View aria-hidden={useIsCovered()} collapsable={false} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

/** Draws its children over the whole app. */
export function Overlay({ children }: { children: ReactNode }): ReactElement {
  const identity = use(IdentityContext);
  const id = useId();
  useLayoutEffect(() => {
    if (Platform.OS === 'web') return;
    // The portal's content mounts a commit later, so a field of its own can still take the focus.
    Keyboard.dismiss();
    useStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useStack.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
  }, [id]);
  // A portal's content leaves its contexts behind.
  return (
    <Portal>
      <IdentityContext value={identity}>
        <OverlayId value={id}>
          <Layer>{children}</Layer>
        </OverlayId>
      </IdentityContext>
    </Portal>
  );
}
