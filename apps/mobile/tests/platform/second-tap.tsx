import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Touchable } from '@/ui/touchable';

const HERE = { pageX: 200, pageY: 700 };
const acted = [];
const control = (name, props) => (
  <Touchable key={name} aria-label={name} onPress={() => acted.push(name)} {...props} />
);

function tap(name, afterMs, nativeEvent = HERE) {
  jest.advanceTimersByTime(afterMs);
  fireEvent.press(screen.getByLabelText(name), { nativeEvent });
}

beforeEach(() => {
  jest.useFakeTimers();
  acted.length = 0;
});

test('a tap on what has just come up under the finger is ignored, however late it came', () => {
  render(control('Pay'), { wrapper: View });
  tap('Pay', 1000);
  tap('Pay', 200);
  jest.advanceTimersByTime(3000);
  screen.rerender(control('Confirm'));
  tap('Confirm', 100);
  expect(acted).toEqual(['Pay']);
  tap('Confirm', 600);
  expect(acted).toEqual(['Pay', 'Confirm']);
});

test('a stepper, a tap elsewhere and a screen reader are not held back', () => {
  render(<View>{[control('More', { repeats: true }), control('Save')]}</View>);
  tap('More', 60_000, { pageX: 20, pageY: 20 });
  tap('More', 100, { pageX: 20, pageY: 20 });
  tap('Save', 100);
  tap('Save', 100, {});
  expect(acted).toEqual(['More', 'More', 'Save', 'Save']);
});
