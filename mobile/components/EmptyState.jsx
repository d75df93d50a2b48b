/** What stands in for content that is not there, or not there yet. */
import { ActivityIndicator } from 'react-native';
import { useColors } from '../hooks/theme';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

export const EmptyState = ({ icon, title, message, action, onAction }) => (
  <Stack style={{ alignItems: 'center', padding: 24 }}>
    <IconDisc name={icon} size={64} background="cream" color="amberText" />
    {title && (
      <Text bold center>
        {title}
      </Text>
    )}
    <Text center size="small" color="muted">
      {message}
    </Text>
    {action && <Button small title={action} onPress={onAction} />}
  </Stack>
);

// The native ActivityIndicator ignores `aria-label`.
export const Loading = ({ label = 'Loading' }) => (
  <ActivityIndicator
    accessible
    accessibilityLabel={label}
    color={useColors().leaf}
    style={{ padding: 24 }}
  />
);
