import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

/**
 * On the web, opening a screen hides the control that had the keyboard's focus.
 * Moving it to the new title tells screen readers, and lets Tab go on from there.
 */
export function useTitleFocus(screenFocused: boolean): RefObject<View | null> {
  const title = useRef<View>(null);
  useEffect(() => {
    if (!screenFocused || Platform.OS !== 'web') return;
    const { activeElement, body } = document;
    if (activeElement === body || !activeElement?.getClientRects().length)
      title.current?.focus();
  }, [screenFocused]);
  return title;
}
