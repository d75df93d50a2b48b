import { useNotifier } from '../../hooks/notifier';

/** Draws nothing. It is a component of its own so that what it watches redraws no screen. */
export function Notifier() {
  useNotifier();
  return null;
}
