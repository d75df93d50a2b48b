import { useEffect, useState } from 'react';
import { watchForeground } from '../services/device';

/**
 * Asks for a device permission as the screen opens, and looks again whenever the student comes
 * back, perhaps from Settings. Returns whether it is granted, or undefined until that is known.
 */
export function usePermission(request, check) {
  const [granted, setGranted] = useState();

  useEffect(() => {
    const remember = (answer) => setGranted(answer.granted);
    const asked = request().then(remember);
    return watchForeground(() => asked.then(() => check()).then(remember));
  }, [request, check]);

  return granted;
}
