import { act, render, screen } from '@testing-library/react-native';
import { confirmDiscard } from '@/store/confirmation';
import { notify, useNotice, type Notice } from '@/store/notice';
import { ConfirmationHost } from './confirmation-host';
import { DoubleTapShield } from './double-tap-shield';
import { Sheet } from './sheet';

let mockPathname = '/result/one';

jest.mock('expo-router', () => ({ usePathname: () => mockPathname }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.useFakeTimers();

test.each<[string, Notice, boolean]>([
  ['clears a plain notice', { message: 'Saved' }, false],
  ['leaves an error', { message: 'Not saved', tone: 'error' }, true],
  ['leaves an offer', { message: 'Deleted', action: { label: 'Undo', onPress() {} } }, true],
])('an opening sheet %s', (_name, notice, stays) => {
  notify(notice);
  render(
    <Sheet title="Share" onClose={() => {}}>
      {null}
    </Sheet>,
  );
  expect(useNotice.getState().notice).toBe(stays ? notice : null);
});

test('a question takes no tap until a double tap is over', () => {
  render(<ConfirmationHost />);
  act(() => void confirmDiscard());
  const isShielded = () => screen.UNSAFE_getByType(DoubleTapShield).children.length > 0;
  act(() => jest.advanceTimersByTime(300));
  expect(isShielded()).toBe(true);
  act(() => jest.advanceTimersByTime(200));
  expect(isShielded()).toBe(false);
});

test('a question is withdrawn when the screen that asked it is left', async () => {
  render(<ConfirmationHost />);
  const answered = jest.fn();
  await act(async () => void confirmDiscard().then(answered));
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();

  mockPathname = '/history';
  await act(async () => screen.rerender(<ConfirmationHost />));
  expect(answered).toHaveBeenCalledWith(false);
  expect(screen.queryByText('Discard changes?')).toBeNull();
});
