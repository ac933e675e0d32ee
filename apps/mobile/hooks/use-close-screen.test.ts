import { renderHook } from '@testing-library/react-native';
import { goBack } from '@/utils/navigation';
import { useCloseScreen } from './use-close-screen';

let mockFocused = true;

jest.mock('expo-router', () => ({ useNavigation: () => ({ isFocused: () => mockFocused }) }));
jest.mock('@/utils/navigation', () => ({ goBack: jest.fn() }));

test('a late answer does not close the screen that the user has moved on to', () => {
  const close = renderHook(useCloseScreen).result.current;
  close();
  expect(goBack).toHaveBeenCalledTimes(1);
  mockFocused = false;
  close();
  expect(goBack).toHaveBeenCalledTimes(1);
});
