import { Linking, Platform } from 'react-native';

/** A page cannot open the browser's settings, so it must describe them. */
export const canOpenSettings = Platform.OS !== 'web';

export function openSettings(): void {
  if (canOpenSettings) void Linking.openSettings();
}
