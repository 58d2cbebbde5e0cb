import { render, screen } from '@testing-library/react-native';
import { Tap } from './layout';

test.each([true, false])('a phone hears aria-pressed=%s as the selected state', (pressed) => {
  render(<Tap aria-pressed={pressed} />);
  expect(screen.getByRole('button').props.accessibilityState.selected).toBe(pressed);
});
