import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const ANDROID_FOCUS_DELAY_MS = 150;

/**
 * Focuses the TextInput at `inputRef` once, if `isEnabled`. Returns that input's `autoFocus` prop,
 * and `markFocused` for its `onFocus` to call. A constant `autoFocus` fails inside a Modal:
 *
 * - Android applies it before the Modal's window has focus, and then shows no keyboard.
 * - iOS recreates the views of a screen that was `display: 'none'`, and applies it again.
 */
export function useAutoFocus(inputRef, isEnabled) {
  const [wasFocused, setWasFocused] = useState(false);
  const needsFocus = Boolean(isEnabled) && !wasFocused;
  const needsDelay = Platform.OS === 'android';

  useEffect(() => {
    if (!needsFocus || !needsDelay) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputRef, needsFocus, needsDelay]);

  return { autoFocus: needsFocus && !needsDelay, markFocused: () => setWasFocused(true) };
}
