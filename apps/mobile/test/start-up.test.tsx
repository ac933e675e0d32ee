import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { PALETTES } from '@/constants/colors';
import { standInServer, tokensFor } from '@/test-support/stand-in-server';

/** With a cold cache this transforms every screen of the app. */
const TIMEOUT_MS = 600_000;

const USER = {
  id: 'one',
  authSubject: 'one',
  displayName: 'Player One',
  hand: 'right',
  level: 'club',
  timezone: 'UTC',
  onboarded: true,
};

// The server takes a sign-in and is out of reach for all else.
axios.defaults.adapter = standInServer(({ url }) => {
  if (url === '/auth/signin') return { status: 200, data: tokensFor('one') };
  return url === '/me' ? { status: 200, data: USER } : Promise.reject(new Error('Network Error'));
});

const press = async (name: string | RegExp) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

test(
  'with the phone modules, the app opens on Welcome in the stored theme, signs in, and draws each tab',
  async () => {
    await AsyncStorage.setItem('theme', JSON.stringify({ state: { theme: 'dark' }, version: 0 }));
    renderRouter('./app', { initialUrl: '/history' });
    expect(await screen.findByText(/18 scores/)).toHaveStyle({ color: PALETTES.dark.ink });

    await press('Settings');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    await press('Back');

    await press('Sign in / Sign up');
    fireEvent.changeText(screen.getByLabelText('Email'), 'player@example.com');
    fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
    await press('Sign in');

    for (const tab of ['History', 'Shop', 'Teams', 'Home']) {
      await press(new RegExp(`^${tab}, tab`));
      expect(screen.getByRole('heading', { name: tab })).toBeVisible();
    }
  },
  TIMEOUT_MS,
);
