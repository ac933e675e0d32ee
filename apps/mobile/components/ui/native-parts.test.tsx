import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, BackHandler, Platform } from 'react-native';
import PagerView from 'react-native-pager-view';
import { PALETTES } from '@/constants/colors';
import { applySystemTheme } from '@/services/system-theme';
import { BehindSheets, useCoverScreens } from './behind-sheets';
import { DateField, DateTimeField } from './date-field';
import { Pager } from './pager';
import { Text } from './text';
import { useCloseRequest } from './use-close-request';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

afterEach(() => jest.restoreAllMocks());

test("iOS's date picker shows the plain date and gives one back", () => {
  const onChange = jest.fn();
  render(<DateField label="Date" value="2027-03-14" max="2027-03-20" onChange={onChange} />);
  const { props } = screen.UNSAFE_getByType(DateTimePicker);
  expect(props.value).toEqual(new Date(2027, 2, 14, 12));
  expect(props.maximumDate).toEqual(new Date(2027, 2, 20, 23, 59, 59, 999));
  props.onValueChange({}, new Date(2027, 2, 9, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-03-09');
});

test('on iOS an empty date takes its first value from a tap', () => {
  const onChange = jest.fn();
  render(<DateField label="From" value="" max="2027-03-20" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'From: not set' }));
  expect(onChange).toHaveBeenCalledWith('2027-03-20');
});

test("Android's dialog changes the time and keeps the date", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const onChange = jest.fn();
  render(<DateTimeField label="Starts" value={new Date(2027, 5, 1, 18, 0)} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Starts time/ }));
  open.mock.calls[0]![0].onValueChange!({} as any, new Date(2000, 0, 15, 19, 45));
  expect(onChange).toHaveBeenCalledWith(new Date(2027, 5, 1, 19, 45));
});

test('the pager follows the sub-tabs, and a swipe moves them', () => {
  const setPage = jest.fn();
  const onChange = jest.fn();
  const pages = [{ value: 'roster' }, { value: 'schedule' }, { value: 'chat' }];
  const pager = (value: string) => (
    <Pager pages={pages} value={value} onChange={onChange} renderPage={(page) => <Text>{page}</Text>} />
  );
  render(pager('roster'));
  const view = screen.UNSAFE_getByType(PagerView);
  view.instance.setPage = setPage;

  screen.rerender(pager('chat'));
  expect(setPage).toHaveBeenLastCalledWith(2);
  act(() => view.props.onPageSelected({ nativeEvent: { position: 1 } }));
  expect(onChange).toHaveBeenCalledWith('schedule');
});

test("Android's Back closes an overlay and goes no further", () => {
  const remove = jest.fn();
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const onClose = jest.fn();
  const { unmount } = renderHook(() => useCloseRequest(onClose));
  expect((listen.mock.calls[0]![1] as () => boolean)()).toBe(true);
  expect(onClose).toHaveBeenCalled();
  unmount();
  expect(remove).toHaveBeenCalled();
});

test("the system's own parts follow a chosen theme, and are let go for System", () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  applySystemTheme('dark', 'dark');
  applySystemTheme('system', 'light');
  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(PALETTES.light.page);
});

test('an open sheet hides the screens behind it from a screen reader', () => {
  const { queryByText } = render(
    <BehindSheets>
      <Text>Home</Text>
    </BehindSheets>,
  );
  const sheet = renderHook(useCoverScreens);
  expect(queryByText('Home')).toBeNull();
  sheet.unmount();
  expect(queryByText('Home')).not.toBeNull();
});
