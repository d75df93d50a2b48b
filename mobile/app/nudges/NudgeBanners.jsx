/** Nudges on Home, one at a time, for a student who has not allowed notifications. */
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useNudgeBanner } from '../../hooks/nudges';

export function NudgeBanners() {
  const nudge = useNudgeBanner();
  if (!nudge) return null;

  return (
    <Card role="alert" color="blush" style={{ padding: 0 }}>
      <Row gap={0}>
        <Tap style={{ flex: 1, padding: 12, paddingRight: 0 }} onPress={nudge.open}>
          <Row gap={12}>
            <Icon name="notifications" color="red" />
            <Stack grow gap={0}>
              <Text bold size="small">
                {nudge.title}
              </Text>
              <Text size="caption" color="muted">
                {nudge.body}
              </Text>
            </Stack>
          </Row>
        </Tap>
        <IconButton icon="close" color="muted" label="Dismiss nudge" onPress={nudge.dismiss} />
      </Row>
    </Card>
  );
}
