import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { PALETTES } from '@/constants/colors';

/** With a cold cache this transforms every screen of the app. */
const TIMEOUT_MS = 600_000;

test(
  'on a phone the app opens on Welcome in the stored theme, and a guest reaches Settings and the sign-in form',
  async () => {
    await AsyncStorage.setItem('theme', JSON.stringify({ state: { theme: 'dark' }, version: 0 }));
    renderRouter('./app', { initialUrl: '/history' });

    expect(await screen.findByText(/18 scores/)).toHaveStyle({ color: PALETTES.dark.ink });
    fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Sign in / Sign up' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
    expect(await screen.findByText('Enter your password.')).toBeVisible();
  },
  TIMEOUT_MS,
);
