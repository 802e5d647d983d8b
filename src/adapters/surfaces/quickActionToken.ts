import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createTaskQueue } from '@/utils/taskQueue';

import { logError } from '../logError';

// A quick action carries a secret, single-use token, because its delivery does not prove a tap.
// Android replays the launch intent when it restores the app from Recents and accepts that intent
// from any app. iOS delivers the action that started the process twice.
const STORAGE_KEY = 'quickActionToken.v1';
const operations = createTaskQueue();

export function getActionToken(): Promise<string> {
  return operations.enqueue(STORAGE_KEY, async () => {
    const storedToken = await AsyncStorage.getItem(STORAGE_KEY);
    if (storedToken !== null) return storedToken;
    const token = randomUUID();
    await AsyncStorage.setItem(STORAGE_KEY, token);
    return token;
  });
}

/** Returns whether `token` is the current one, and invalidates it. */
export function consumeActionToken(token: unknown): Promise<boolean> {
  return operations.enqueue(STORAGE_KEY, async () => {
    if (typeof token !== 'string' || token !== (await AsyncStorage.getItem(STORAGE_KEY))) {
      return false;
    }
    // On a full disk the action still proceeds, so that the user is told why it was not saved.
    await AsyncStorage.removeItem(STORAGE_KEY).catch((error: unknown) =>
      logError(`Removing ${STORAGE_KEY} failed`, error),
    );
    return true;
  });
}
