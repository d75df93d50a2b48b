import { describeRange } from '@quarterjar/rules/days';
import { Button, TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, IconDisc } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useDismiss } from '../../hooks/advice';
import { useProfile } from '../../hooks/data';
import { openModal } from '../../stores/modals';
import { ChatScreen } from './ChatScreen';
import { KINDS, useAdviceColor } from './kinds';

const CampusTip = ({ title, body }) => (
  <Row align="flex-start">
    <Icon name="school-outline" color="muted" size={16} />
    <Text grow size="caption" color="muted">
      <Text bold size="caption">
        {title}
      </Text>
      {`\n${body}`}
    </Text>
  </Row>
);

export function AdviceCard({ advice }) {
  const { title, text, period, tip } = advice;
  const { name, icon, color } = KINDS[advice.kind];
  const { features } = useProfile();
  const dismiss = useDismiss();

  return (
    <Card color={useAdviceColor(advice)} gap={10} style={{ padding: 14 }}>
      <Row gap={12}>
        <IconDisc name={icon} color={color} />
        <Stack grow gap={0}>
          <Text role="heading" aria-level={2} bold>
            {title}
          </Text>
          <Text size="caption" color="muted">
            {name} · {period.from === period.to ? 'As of today' : describeRange(period)}
          </Text>
        </Stack>
      </Row>
      <Text size="small">{text}</Text>
      {tip && <CampusTip {...tip} />}
      <Row wrap spread>
        {features.chat && (
          <Button
            small
            variant="raised"
            icon="chatbubble-ellipses-outline"
            title="Ask about this"
            label={`Ask about this: ${title}`}
            onPress={() => openModal(ChatScreen, { advice })}
          />
        )}
        <TextButton
          title="Dismiss"
          label={`Dismiss: ${title}`}
          color="muted"
          onPress={() => dismiss(advice)}
        />
      </Row>
    </Card>
  );
}
