/**
 * A sheet's Save button lies over the tab bar, so the second tap of a double tap would switch tabs
 * once the sheet has closed. This view absorbs taps on the bottom `height` points until then.
 */
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useModals } from '../stores/modals';

const DOUBLE_TAP_TIMEOUT_MS = 300;

export function DoubleTapGuard({ height }) {
  const isModalOpen = useModals(({ screens }) => screens.length > 0);
  const [isActive, setIsActive] = useState(false);
  if (isModalOpen && !isActive) setIsActive(true);

  useEffect(() => {
    if (isModalOpen || !isActive) return undefined;
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isModalOpen, isActive]);

  if (!isActive) return null;
  return (
    <View collapsable={false} style={{ position: 'absolute', bottom: 0, width: '100%', height }} />
  );
}
