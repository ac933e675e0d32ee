import type { ScoredShot, User } from '@shot-analysis/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import sample from '@/assets/sample/result.json';
import { useSession } from '@/store/session';
import { ChooseClip } from './choose-clip';
import { ShotReport } from './shot-report';

/** Like iOS's player, it starts to play when its rate is set, and throws once it has been released. */
const mockPlayer = {
  status: 'readyToPlay',
  currentTime: 0,
  rate: 0,
  released: false,
  set playbackRate(rate: number) {
    this.rate = rate;
  },
  play() {
    this.rate ||= 1;
  },
  pause() {
    if (this.released) throw new Error('The player was released.');
    this.rate = 0;
  },
  addListener: () => ({ remove() {} }),
};

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer(_source: unknown, setUp: (player: unknown) => void) {
    setUp(mockPlayer);
    return mockPlayer;
  },
}));
jest.mock('expo-image-picker');
jest.mock('expo-router', () => ({ router: {}, useIsFocused: () => true }));

beforeAll(() => useSession.setState({ signedIn: true, user: { id: 'one', hand: 'left' } as User }));

it.each([
  ['Record a shot', 'Camera access is off', ImagePicker.requestCameraPermissionsAsync],
  ['Choose a video', 'Photo access is off', ImagePicker.requestMediaLibraryPermissionsAsync],
])('"%s" explains denied access and links to the system settings', async (action, explanation, ask) => {
  jest.mocked(ask).mockResolvedValue({ granted: false } as any);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } })}>
      <ChooseClip />
    </QueryClientProvider>,
  );

  fireEvent.press(screen.getByRole('button', { name: action }));
  expect(await screen.findByText(explanation, {}, { timeout: 30_000 })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('draws a result with native views, and drives a phone’s player safely', () => {
  const shot = sample as ScoredShot;
  render(
    <ShotReport
      title="Result"
      shot={shot}
      video="file:///shot.mp4"
      durationSec={8}
      shooter={{ heightCm: null }}
      caption="Today"
    />,
  );
  fireEvent(screen.getByLabelText('Video of the shot'), 'layout', { nativeEvent: { layout: { width: 366 } } });
  expect(screen.getByTestId('rightKnee', { includeHiddenElements: true })).toBeTruthy();
  expect(mockPlayer.currentTime).toBeCloseTo(shot.phases.release, 1);

  expect(mockPlayer).toMatchObject({ muted: true, audioMixingMode: 'mixWithOthers' });

  fireEvent.press(screen.getByLabelText('0.5× speed'));
  expect(mockPlayer.rate).toBe(0);
  fireEvent.press(screen.getByLabelText('Play'));
  expect(mockPlayer).toMatchObject({ rate: 0.5, currentTime: expect.closeTo(0, 1) });

  const arc = shot.criteria.find((row) => row.criterion === 'arc')!;
  fireEvent.press(screen.getAllByText('Arc').at(-1)!);
  expect(screen.getByText(arc.drillSteps.setUp)).toBeOnTheScreen();
  expect(mockPlayer).toMatchObject({ rate: 0, currentTime: expect.closeTo(arc.evidence!.atSec, 1) });

  const timeline = screen.getByRole('adjustable', { name: 'Position in the video' });
  fireEvent(timeline, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(mockPlayer.currentTime).toBeCloseTo(arc.evidence!.atSec + 0.25, 1);

  fireEvent.press(screen.getByLabelText('Play'));
  mockPlayer.released = true;
  expect(() => act(() => screen.unmount())).not.toThrow();
});
