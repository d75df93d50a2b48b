import { openBrowserAsync } from 'expo-web-browser';
import { TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Tag } from '../../components/Chip';
import { IconDisc } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { CATEGORY_ICONS } from '../../constants/icons';
import { useColors } from '../../hooks/theme';

/** "ucdavis.edu" for a page anywhere on that site. */
const siteOf = (url) => new URL(url).hostname.split('.').slice(-2).join('.');

export function TipCard({ tip }) {
  const category = tip.category ?? 'other';
  const { pastel, strong } = useColors().category[category];

  return (
    <Card color={pastel} style={{ padding: 12 }}>
      <Row gap={12} align="flex-start">
        <IconDisc
          name={category === 'other' ? 'help-buoy' : CATEGORY_ICONS[category]}
          color={strong}
        />
        <Stack grow gap={2}>
          <Text role="heading" aria-level={3} bold>
            {tip.title}
          </Text>
          <Text size="small" color="muted">
            {tip.body}
          </Text>
          <Row wrap spread>
            {tip.source_url && (
              <TextButton
                role="link"
                title={siteOf(tip.source_url)}
                label={`${siteOf(tip.source_url)}: ${tip.title}`}
                icon="open-outline"
                style={{ marginTop: -4, marginBottom: -10 }}
                onPress={() => openBrowserAsync(tip.source_url)}
              />
            )}
            {tip.shared_label && (
              <Row style={{ paddingTop: 3 }}>
                <Tag title={tip.shared_label} />
              </Row>
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
