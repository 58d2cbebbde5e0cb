import { startTransition, useOptimistic, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { space, useColors } from '@/lib/theme';
import { IconButton } from './button';
import { FieldFrame, useFieldLook, type FieldProps } from './field-frame';
import { Icon } from './icon';

const KINDS = {
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  name: { autoCapitalize: 'words', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

/** It grows with its text, in a browser as on a phone. */
const MULTILINE = {
  minHeight: 104,
  textAlignVertical: 'top',
  ...Platform.select({ web: { fieldSizing: 'content' } }),
} as const;

interface InputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  value: string | null | undefined;
  onChange: (text: string) => void;
  /** Picks the keypad and the corrections. */
  kind?: keyof typeof KINDS;
  before?: ReactNode;
  after?: ReactNode;
}

function Input({
  value,
  onChange,
  kind,
  before,
  after,
  error,
  onBlur,
  ...input
}: InputProps & { error?: string }): ReactElement {
  const [focused, setFocused] = useState(false);
  const { box, text } = useFieldLook(error, focused);
  const [shown, hold] = useOptimistic(value ?? '');
  function type(typed: string): void {
    // Each portal passes `value` on one commit late, and a phone would undo the keystroke in between.
    if (Platform.OS !== 'web') startTransition(() => hold(typed));
    onChange(typed);
  }
  return (
    <View style={[box, { gap: space.sm }]}>
      {before}
      <TextInput
        {...(kind && KINDS[kind])}
        value={shown}
        onChangeText={type}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        placeholderTextColor={useColors().quiet}
        {...input}
        style={[text, { outlineWidth: 0, outlineStyle: 'solid' }, input.multiline && MULTILINE, input.style]}
      />
      {after}
    </View>
  );
}

export type TextFieldProps = FieldProps & InputProps;

export function TextField({ label, hint, error, grow, disabled, ...input }: TextFieldProps): ReactElement {
  return (
    <FieldFrame {...{ label, hint, error, grow }}>
      <Input aria-label={label} readOnly={disabled} error={error} {...input} />
    </FieldFrame>
  );
}

export function PasswordField({ isNew, ...field }: TextFieldProps & { isNew?: boolean }): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      {...field}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      after={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide it' : 'Show it'}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}

/** `placeholder` says what can be searched for; `after` can hold a filter button. */
export function SearchField(input: InputProps): ReactElement {
  return (
    <Input
      aria-label="Search"
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      before={<Icon name="search" size={18} />}
      {...input}
    />
  );
}
