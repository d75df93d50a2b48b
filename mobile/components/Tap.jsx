import { Pressable } from 'react-native';
import { TOUCH_SIZE } from '../constants/theme';
import { toastError } from '../stores/toast';

const target = { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' };

/**
 * Anything that can be tapped: thumb-sized, and dimmed while pressed. `label` is needed unless its
 * text says it all. If `onPress` fails, a toast says why.
 */
export function Tap({ role = 'button', label, onPress, disabled, style, ...props }) {
  async function press() {
    try {
      await onPress?.();
    } catch (error) {
      toastError(error);
    }
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [target, style, (pressed || disabled) && { opacity: 0.55 }]}
      {...props}
    />
  );
}
