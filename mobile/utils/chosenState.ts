import { Platform } from 'react-native';

/** Marks a button as the chosen one, in the terms of each platform's screen readers. */
export function chosenState(chosen: boolean | undefined): object {
  return { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: chosen };
}
