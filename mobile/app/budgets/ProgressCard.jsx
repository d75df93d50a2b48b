import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Bar } from '../../components/Progress';
import { Text } from '../../components/Text';

/** A pastel card with a `title` and a `figure` over a `bar`, and a `caption` under it. */
export const ProgressCard = ({ tint, icon, title, figure, figureColor, bar, caption, onPress }) => (
  <Card
    color={tint.pastel}
    aria-label={onPress && `${title}, ${figure}, ${caption}`}
    style={{ paddingVertical: 14 }}
    onPress={onPress}
  >
    <Row wrap spread style={{ rowGap: 0 }}>
      <Row gap={6} style={{ maxWidth: '100%' }}>
        <Icon name={icon} color={tint.strong} size={17} />
        <Text bold lines={1}>
          {title}
        </Text>
      </Row>
      <Text bold amount color={figureColor} style={{ maxWidth: '100%' }}>
        {figure}
      </Text>
    </Row>
    <Bar {...bar} />
    <Text size="caption" color="muted">
      {caption}
    </Text>
  </Card>
);
