/** The spending money that is left on each day to come, at the student's pace. */
import { formatDay } from '@quarterjar/rules/days';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useColors } from '../../hooks/theme';
import { forecastOf, roughly } from './wording';

const HEIGHT = 110;
const MARGIN = 7;

const Axis = (props) => (
  <Text amount size="tiny" color="muted" maxFontSizeMultiplier={1.3} {...props} />
);

function Plot({ values, width, yOf }) {
  const colors = useColors();
  const xOf = (index) => MARGIN + (index * (width - 2 * MARGIN)) / (values.length - 1);
  const points = (clamp) =>
    values.map((cents, index) => `${xOf(index)},${yOf(clamp(cents))}`).join(' ');
  const area = (clamp) => `${xOf(0)},${yOf(0)} ${points(clamp)} ${width - MARGIN},${yOf(0)}`;
  const dry = values.findIndex((cents) => cents < 0);

  return (
    <Svg width={width} height={HEIGHT}>
      <Polygon points={area((cents) => Math.max(0, cents))} fill={colors.teal} fillOpacity={0.16} />
      <Polygon points={area((cents) => Math.min(0, cents))} fill={colors.red} fillOpacity={0.2} />
      <Line x1={MARGIN} x2={width - MARGIN} y1={yOf(0)} y2={yOf(0)} stroke={colors.line} />
      <Polyline
        points={points(Number)}
        fill="none"
        stroke={colors.teal}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {dry >= 0 && <Circle cx={xOf(dry)} cy={yOf(0)} r={5} fill={colors.red} />}
    </Svg>
  );
}

function Chart({ runway: { burnDown, endsOn } }) {
  const [width, setWidth] = useState(0);
  const values = burnDown.map((day) => day.cents);
  const [top, bottom] = [Math.max(1, ...values), Math.min(0, ...values)];
  const yOf = (cents) => MARGIN + ((top - cents) * (HEIGHT - 2 * MARGIN)) / (top - bottom);
  const label = `Spending money goes from ${roughly(values[0])} today to ${roughly(values.at(-1))} on ${formatDay(endsOn)}`;

  return (
    <Row accessible role="img" aria-label={label} gap={2} align="flex-start">
      <View style={{ minWidth: 18 }}>
        {yOf(0) > 4 * MARGIN && <Axis>{roughly(top)}</Axis>}
        <Axis style={{ position: 'absolute', right: 0, top: yOf(0) - MARGIN }}>$0</Axis>
      </View>
      <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={{ height: HEIGHT }}>
          {width > 0 && <Plot values={values} width={width} yOf={yOf} />}
        </View>
        <Row spread style={{ paddingHorizontal: MARGIN }}>
          <Axis>Today</Axis>
          <Axis>{formatDay(endsOn)}</Axis>
        </Row>
      </View>
    </Row>
  );
}

export const BurnDown = ({ runway }) => (
  <Card gap={12}>
    <Text size="small">{forecastOf(runway)}</Text>
    {runway.daysLeft > 1 && <Chart runway={runway} />}
  </Card>
);
