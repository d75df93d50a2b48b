import { radius, TOUCH_SIZE } from '../constants/theme';
import { useAnnouncement } from '../hooks/announcement';
import { messageOf } from '../services/api';
import { TextButton } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { fill: 'field', accent: 'muted', icon: 'information-circle' },
  warning: { fill: 'cream', accent: 'amberText', icon: 'alert-circle' },
  error: { fill: 'blush', accent: 'red', icon: 'alert-circle' },
};

const strip = {
  flexDirection: 'row',
  alignItems: 'center',
  minHeight: TOUCH_SIZE,
  paddingVertical: 0,
  paddingHorizontal: 12,
  borderRadius: radius.row,
};

/** One sentence about the state of things, with at most one `action` to take. */
export function Banner({ tone = 'warning', icon, message, action, onAction }) {
  const { fill, accent, icon: toneIcon } = TONES[tone];
  return (
    <Card color={fill} style={strip}>
      <Icon name={icon ?? toneIcon} color={accent} size={18} />
      <Text role="alert" grow size="caption" style={{ paddingVertical: 10 }}>
        {message}
      </Text>
      {action && <TextButton title={action} color="ink" onPress={onAction} />}
    </Card>
  );
}

/** Says why something failed, with Retry when trying again could help. Nothing without an `error`. */
export function ErrorBanner({ error, onRetry }) {
  const message = error && messageOf(error);
  useAnnouncement(message);
  if (!error) return null;
  const mayPass = onRetry && !(error.status < 500);
  return (
    <Banner tone="error" message={message} action={mayPass ? 'Retry' : null} onAction={onRetry} />
  );
}
