import { TextButton } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A headed part of a screen, with an optional `action` link beside the heading. */
export const Section = ({ title, action, actionLabel, onAction, children }) => (
  <Stack gap={8} style={{ marginTop: 4 }}>
    <Row spread>
      <Text role="heading" aria-level={2} bold>
        {title}
      </Text>
      {action && (
        <TextButton
          title={action}
          label={actionLabel}
          style={{ marginVertical: -11, justifyContent: 'flex-end' }}
          onPress={onAction}
        />
      )}
    </Row>
    {children}
  </Stack>
);
