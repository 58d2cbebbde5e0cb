import type { ReactElement, ReactNode } from 'react';
import type { TextStyle, ViewStyle } from 'react-native';
import { font, radius, space, useColors } from '@/lib/theme';
import { useErrorMark } from './field-scroller';
import { Icon, type IconName } from './icon';
import { Column, Tap } from './layout';
import { Txt } from './txt';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
  /** Shares a row with another field. */
  grow?: boolean;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const note = error ?? hint;
  return (
    <Column ref={useErrorMark(error)} gap="xs" grow={grow}>
      <Txt kind="label">{label}</Txt>
      {children}
      {note ? (
        <Txt kind="quiet" color={error ? 'bad' : 'quiet'} aria-live="polite">
          {note}
        </Txt>
      ) : null}
    </Column>
  );
}

export function useFieldLook(error?: string, focused?: boolean): { box: ViewStyle; text: TextStyle } {
  const colors = useColors();
  return {
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 48,
      paddingLeft: 14,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: error ? colors.bad : focused ? colors.action : colors.line,
      backgroundColor: colors.field,
    },
    // Under 16 px, iOS Safari zooms in on a field.
    text: {
      flex: 1,
      minWidth: 0,
      fontFamily: font.regular,
      fontSize: 16,
      color: colors.title,
      paddingVertical: space.gap,
      paddingRight: space.gap,
    },
  };
}

interface OpenerProps extends FieldProps {
  shown: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is picked somewhere else. */
export function OpenerField({
  shown,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  ...field
}: OpenerProps): ReactElement {
  const { box } = useFieldLook(field.error);
  return (
    <FieldFrame {...field}>
      <Tap
        aria-label={`${field.label}: ${shown || placeholder}`}
        disabled={field.disabled}
        onPress={onPress}
        style={[box, { paddingRight: space.gap, paddingVertical: space.sm, gap: space.xs }]}
      >
        <Txt color={shown ? 'title' : 'quiet'} grow numberOfLines={2} style={{ fontSize: 16 }}>
          {shown || placeholder}
        </Txt>
        <Icon name={icon} size={18} />
      </Tap>
    </FieldFrame>
  );
}
