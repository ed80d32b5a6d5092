import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Platform, ScrollView, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import '@/i18n/language';
import { Dialog } from '@/ui/dialog';
import { Screen } from '@/ui/screen';

jest.mock('expo-router', () => ({}));

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const wrapper = ({ children }) => (
  <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
);
const layOut = (view, layout) =>
  act(async () => fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} }));
const passTime = (ms) => act(() => jest.advanceTimersByTime(ms));
const dialog = (title) => <Dialog key={title} visible title={title} onClose={() => {}} />;

beforeEach(() => {
  jest.useFakeTimers();
  ScrollView.prototype.scrollTo.mockClear();
});

describe.each([
  ['a screen', <Screen key="screen" title="Bill" />],
  ['a dialog', dialog('Dispute')],
])('in %s', (_name, page) => {
  function focusFieldAt(top) {
    render(page, { wrapper });
    passTime(1000);
    const field = { measureLayout: (_within, found) => found(0, top, 300, 48) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
    return screen.UNSAFE_getByType(ScrollView);
  }

  test('the page ends where the keyboard begins', async () => {
    const listening = jest.spyOn(Keyboard, 'addListener');
    const scroller = focusFieldAt(0);
    const [, onShow] = listening.mock.calls.findLast(([event]) => event.endsWith('Show'));
    const page = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout)[0];
    await layOut(page, { y: 47, height: 797 });
    await act(async () => onShow({ endCoordinates: { screenY: 544, height: 300 } }));
    expect(page).toHaveStyle({ paddingBottom: 300 });
    expect(page.findByType(ScrollView)).toBe(scroller);
  });

  test('a field that the keyboard would cover is scrolled into view', async () => {
    await layOut(focusFieldAt(600), { height: 350 });
    expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 338 }]]);
  });

  test('a field that is in view stays where it is', async () => {
    const scroller = focusFieldAt(600);
    fireEvent.scroll(scroller, { nativeEvent: { contentOffset: { y: 500 } } });
    await layOut(scroller, { height: 350 });
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

test('a dialog that follows another waits for it to leave, on iOS only', () => {
  render(dialog('Report or block'), { wrapper });
  passTime(1000);
  screen.rerender(dialog('Report'));
  passTime(300);
  expect(screen.queryByText('Report') === null).toBe(Platform.OS === 'ios');
  passTime(1000);
  expect(screen.getByText('Report')).toBeOnTheScreen();
});
