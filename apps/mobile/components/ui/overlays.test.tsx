import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { confirmDiscard } from '@/store/confirmation';
import { notify, useNotice, type Notice } from '@/store/notice';
import { BehindSheets } from './behind-sheets';
import { ConfirmationHost } from './confirmation-host';
import { DoubleTapShield } from './double-tap-shield';
import { Sheet } from './sheet';

let mockPathname = '/result/one';

jest.mock('expo-router', () => ({ usePathname: () => mockPathname }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.useFakeTimers();

const isShielded = () => screen.UNSAFE_getByType(DoubleTapShield).children.length > 0;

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

test.each([
  ['closes', false, 1],
  ['keeps its typing for the way back', true, 0],
])('a sheet whose screen is left %s', (_name, dirty, closings) => {
  const onClose = jest.fn();
  const sheetOn = (pathname: string) => {
    mockPathname = pathname;
    return (
      <Sheet title="Create team" dirty={dirty} onClose={onClose}>
        {null}
      </Sheet>
    );
  };
  render(sheetOn('/teams'));
  screen.rerender(sheetOn('/'));
  expect(screen.UNSAFE_queryByType(BottomSheetModal)).toBeNull();
  expect(onClose).toHaveBeenCalledTimes(closings);

  if (!dirty) return;
  screen.rerender(sheetOn('/teams'));
  expect(screen.UNSAFE_queryByType(BottomSheetModal)).not.toBeNull();
});

test('the screen behind a closed sheet takes no tap until a double tap is over', () => {
  render(
    <BehindSheets>
      <Sheet title="Log training" onClose={() => {}}>
        {null}
      </Sheet>
    </BehindSheets>,
  );
  act(() => jest.advanceTimersByTime(1000));
  screen.rerender(<BehindSheets>{null}</BehindSheets>);
  act(() => jest.advanceTimersByTime(300));
  expect(isShielded()).toBe(true);
  act(() => jest.advanceTimersByTime(200));
  expect(isShielded()).toBe(false);
});

test('a question takes no tap until a double tap is over', () => {
  render(<ConfirmationHost />);
  act(() => void confirmDiscard());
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
