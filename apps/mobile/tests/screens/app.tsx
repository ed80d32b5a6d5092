// Starts and kills the whole app. Its modules are required late, since a kill discards them.
import { join } from 'node:path';
import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import { View } from 'react-native';
import { killApp, phone } from '../phone/state';
import { control, press, sees } from './user';

const UNHELD_TIMERS = {
  setTimeout: (callback, ms) => setTimeout(callback, ms).unref(),
  setInterval: (callback, ms) => setInterval(callback, ms).unref(),
  clearTimeout,
  clearInterval,
};

/** What the system runs to deliver a position, and before any screen. */
export function startHeadless() {
  require('@/entry');
}

export async function launch(url = null) {
  phone.launchUrl = url;
  startHeadless();
  // Left alone, its five-minute timers would keep Jest from ending.
  const { timeoutManager } = require('@tanstack/react-query');
  timeoutManager.setTimeoutProvider(UNHELD_TIMERS);
  const { ExpoRoot } = require('expo-router');
  const routesIn = require('expo-router/build/testing-library/require-context-ponyfill').default;
  await renderAsync(<ExpoRoot context={routesIn(join(__dirname, '../../app'))} />, {
    wrapper: View,
  });
}

/** Quicker than `kill`, since the modules stay loaded. It too leaves no time to save anything. */
export async function quit() {
  phone.diskFull = true;
  await cleanupAsync();
  require('@/market/session/active-client').releaseClient();
  phone.diskFull = false;
  // A move that the router has not yet made would otherwise be the next launch's first.
  require('expo-router/build/global-state/routingQueue').routingQueue.queue = [];
}

export async function kill() {
  await quit();
  killApp();
}

/** The address is read when the app's modules load. */
export async function useServer(url) {
  process.env.EXPO_PUBLIC_SERVER_URL = url;
  await kill();
}

export async function signIn(person) {
  phone.google.outcome = { idToken: person.idToken };
  await press('Sign in with Google');
}

/** Signs a person in on a new phone, at their home, by a link to `path` if there is one. */
export async function openAs(person, path?) {
  phone.location.point = person.home;
  await launch(path && `junkmarket://${path}`);
  await signIn(person);
}

export async function signOut() {
  await press('Profile', 'tab');
  await press('Sign out');
  await sees('Cancel');
  await press('Sign out');
  await control('button', { name: 'Sign in with Google' });
}
