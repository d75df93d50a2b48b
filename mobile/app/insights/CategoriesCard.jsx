/** The donut, and its legend, whose rows open that category's transactions. */
import { formatMoney } from '@quarterjar/rules/money';
import { capitalize } from '@quarterjar/rules/text';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useColors } from '../../hooks/theme';
import { openTab } from '../../services/navigation';
import { Chart } from './Chart';

const SHOWN_AT_FIRST = 4;
const DONUT_SIZE = 124;
const LEGEND_WIDTH = 180;

function LegendRow({ category, cents }) {
  const { strong } = useColors().category[category];
  return (
    <Tap onPress={() => openTab('Activity', { category })}>
      <Row gap={6}>
        <Icon name={cents > 0 ? 'ellipse' : 'ellipse-outline'} color={strong} size={11} />
        <Text grow size="small" lines={1}>
          {capitalize(category)}
        </Text>
        <Text amount size="small">
          {formatMoney(cents)}
        </Text>
      </Row>
    </Tap>
  );
}

export function CategoriesCard({ categories }) {
  const { fontScale } = useWindowDimensions();
  const [expanded, setExpanded] = useState(false);
  const slices = useMemo(() => categories.filter(({ cents }) => cents > 0), [categories]);
  if (categories.length === 0) return null;

  const folded = !expanded && categories.length > SHOWN_AT_FIRST + 1;
  return (
    <Card role="group" aria-label="Spending by category" style={styles.card}>
      <Row wrap gap={14} style={styles.columns}>
        {slices.length > 0 && (
          <View style={styles.donut}>
            <Chart kind="donut" slices={slices} />
          </View>
        )}
        <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: LEGEND_WIDTH * fontScale }}>
          {categories.slice(0, folded ? SHOWN_AT_FIRST : undefined).map((share) => (
            <LegendRow key={share.category} {...share} />
          ))}
          {folded && (
            <TextButton
              title={`${categories.length - SHOWN_AT_FIRST} more`}
              icon="chevron-down"
              style={styles.more}
              onPress={() => setExpanded(true)}
            />
          )}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4 },
  columns: { justifyContent: 'center', rowGap: 0 },
  donut: { width: DONUT_SIZE, height: DONUT_SIZE, marginVertical: 12 },
  more: { justifyContent: 'flex-start', paddingLeft: 17 },
});
