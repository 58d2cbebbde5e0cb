import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { ListRow } from './list-row';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean | undefined;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, hint, value, onChange, disabled }: ToggleProps): ReactElement {
  return (
    <ListRow
      title={label}
      detail={hint}
      aside={
        <Switch
          aria-label={label}
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
        />
      }
    />
  );
}
