/** A range's total, and the line of its days. Touching the line reads out one day. */
import { describeDay, formatDay } from '@quarterjar/rules/days';
import { formatMoney } from '@quarterjar/rules/money';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Chart } from './Chart';
import { Scrubber } from './Scrubber';

const CHART_HEIGHT = 132;

export function TrendCard({ trend: { totalCents, perDayCents, days } }) {
  const [touchedDay, setTouchedDay] = useState();
  const [plot, setPlot] = useState();
  const today = days.at(-1).day;
  const index = days.findIndex(({ day }) => day === touchedDay);
  const { day, cents } = days.at(index);
  const reading = `${describeDay(day, today)}: ${formatMoney(cents)}`;

  return (
    <Card role="group" aria-label={`Spending in the last ${days.length} days`} gap={0}>
      <Row wrap spread style={{ rowGap: 0 }}>
        <Text amount size="figure">
          {formatMoney(totalCents)}
        </Text>
        <Text amount size="small" color="muted">
          {totalCents < 0 ? 'After refunds' : `${formatMoney(perDayCents)} a day`}
        </Text>
      </Row>
      <Text size="caption" bold={index >= 0} color={index >= 0 ? 'ink' : 'muted'}>
        {index >= 0 ? reading : 'Touch the line to see a day'}
      </Text>
      <View style={{ height: CHART_HEIGHT, marginTop: 4 }}>
        <Chart kind="line" days={days} marked={index} onPlot={setPlot} />
        <Scrubber
          label="Spending by day"
          span={plot}
          count={days.length}
          value={index >= 0 ? index : days.length - 1}
          text={reading}
          onChange={(touched) => setTouchedDay(days[touched]?.day)}
        />
      </View>
      <Row aria-hidden spread style={{ marginLeft: plot?.left }}>
        {[days[0].day, days[days.length >> 1].day, today].map((each) => (
          <Text key={each} size="tiny" color="muted">
            {formatDay(each)}
          </Text>
        ))}
      </Row>
    </Card>
  );
}
