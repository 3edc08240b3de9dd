import { people } from './server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import path from 'node:path';
import { queryClient } from '../../services/cache';
import { writeSecret } from '../../services/secrets';
import { endSession } from '../../services/session';
import { startApp } from '../../services/startup';
import { writeStored } from '../../services/storage';
import { dismissToast } from '../../services/toast';

export { people };

// A real server answers when it likes, so React's updates cannot all be inside act().
const reportError = console.error; // eslint-disable-line no-console
jest.spyOn(console, 'error').mockImplementation((message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(message)) reportError(message, ...rest);
});

// react-native-modal, under every sheet, still calls InteractionManager.
const warn = console.warn; // eslint-disable-line no-console
jest.spyOn(console, 'warn').mockImplementation((message, ...rest) => {
  if (!/^InteractionManager has been deprecated/.test(message)) warn(message, ...rest);
});

afterEach(async () => {
  cleanup();
  dismissToast();
  await endSession();
  queryClient.clear();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

// Starts the whole app at a route, as `person`, or signed out without one.
export async function openApp(person, route = '/', preferences = {}) {
  if (person) await writeSecret('session', JSON.stringify({ token: person.token, userId: person.id }));
  await writeStored('preferences', preferences);
  await startApp();
  render(<ExpoRoot context={getMockContext(path.join(__dirname, '../../app'))} location={route} />);
}

export const setOnline = (isOnline) => act(() => onlineManager.setOnline(isOnline));
