/** The only module that imports Skia and victory-native. Reach it through Chart.jsx. */
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { formatShortMoney } from '@quarterjar/rules/money';
import { Circle, Line as Rule, useFont } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { Area, CartesianChart, Line, Pie, PolarChart } from 'victory-native';
import { type } from '../../constants/theme';
import { useColors } from '../../hooks/theme';

const Y_KEYS = ['cents'];
const PADDING = { top: 10, right: 7 };
// Without room under the lowest line, the library leaves out its label.
const LABEL_ROOM = { bottom: 8 };
const NO_AXIS = { lineWidth: 0, tickCount: 0 };
const NO_FRAME = { lineWidth: 0 };

function DailyLine({ days, marked, onPlot, colors }) {
  const font = useFont(Inter_400Regular, type.tiny.fontSize);
  const layout = useMemo(() => {
    const amounts = days.map(({ cents }) => cents);
    return {
      data: amounts.map((cents, index) => ({ index, cents })),
      domain: { y: [Math.min(0, ...amounts), Math.max(1_00, ...amounts)] },
      yAxis: [
        {
          font,
          tickCount: 3,
          labelOffset: 8,
          labelColor: colors.muted,
          lineColor: colors.line,
          lineWidth: 1,
          formatYLabel: (cents) => formatShortMoney(Math.round(cents)),
        },
      ],
    };
  }, [days, font, colors]);

  // Drawn outside the chart's clip, which would cut the line and its dot at the edges.
  function drawLine({ points: { cents: points }, chartBounds: { top, bottom } }) {
    const { x, y } = points[marked] ?? {};
    return (
      <>
        <Line
          points={points}
          color={colors.teal}
          strokeWidth={2.5}
          strokeJoin="round"
          strokeCap="round"
        />
        {marked in points && (
          <>
            <Rule p1={{ x, y: top }} p2={{ x, y: bottom }} color={colors.teal} />
            <Circle cx={x} cy={y} r={7} color={colors.page} />
            <Circle cx={x} cy={y} r={5} color={colors.teal} />
          </>
        )}
      </>
    );
  }

  return (
    <CartesianChart
      {...layout}
      xKey="index"
      yKeys={Y_KEYS}
      xAxis={NO_AXIS}
      frame={NO_FRAME}
      padding={PADDING}
      domainPadding={LABEL_ROOM}
      renderOutside={drawLine}
      onChartBoundsChange={onPlot}
    >
      {({ points, yScale }) => (
        <Area points={points.cents} y0={yScale(0)} color={colors.aqua} opacity={0.5} />
      )}
    </CartesianChart>
  );
}

function Donut({ slices, colors }) {
  const data = slices.map((slice) => ({ ...slice, color: colors.category[slice.category].strong }));
  const gap = { angularStrokeWidth: slices.length > 1 ? 2 : 0, angularStrokeColor: colors.page };
  return (
    <PolarChart data={data} labelKey="category" valueKey="cents" colorKey="color">
      <Pie.Chart innerRadius="62%" startAngle={-90}>
        {() => (
          <>
            <Pie.Slice />
            <Pie.SliceAngularInset angularInset={gap} />
          </>
        )}
      </Pie.Chart>
    </PolarChart>
  );
}

const KINDS = { line: DailyLine, donut: Donut };

export default function Drawing({ kind, ...props }) {
  const Kind = KINDS[kind];
  return <Kind {...props} colors={useColors()} />;
}
