import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius } from '../constants/theme';
import { makeStyles } from '../hooks/theme';
import { hideToast, useToast } from '../stores/toast';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    const timer = toast && setTimeout(hideToast, toast.ok ? 2500 : 5000);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  return (
    <Row role="status" style={[styles.toast, { top: insets.top + 12 }]}>
      <Icon name={toast.ok ? 'checkmark-circle' : 'alert-circle'} color="page" size={18} />
      <Text size="small" color="page" lines={3}>
        {toast.message}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: 300,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: radius.input,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
}));
