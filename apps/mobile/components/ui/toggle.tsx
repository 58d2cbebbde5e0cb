import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';
import { Row } from './layout';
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
    <Row gap="gap">
      {/* A thumb may press the words too. Keyboards and screen readers use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={{ flex: 1 }}
        onPress={() => disabled || onChange(!value)}
      >
        <ListRow title={label} detail={hint} />
      </Pressable>
      <Switch
        aria-label={label}
        value={Boolean(value)}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={12}
      />
    </Row>
  );
}
