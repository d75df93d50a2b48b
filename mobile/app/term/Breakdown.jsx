/** How the weekly figure comes about, line by line. */
import { formatDay } from '@quarterjar/rules/days';
import { groupBy } from '@quarterjar/rules/lists';
import { formatMoney } from '@quarterjar/rules/money';
import { countOf } from '@quarterjar/rules/text';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';

const Sum = ({ title, detail, sign = '', cents, bold }) => (
  <Stack gap={0}>
    <Row spread>
      <Text bold={bold}>{title}</Text>
      <Text amount bold={bold}>
        {cents > 0 && sign}
        {formatMoney(cents)}
      </Text>
    </Row>
    {detail ? (
      <Text size="caption" color="muted">
        {detail}
      </Text>
    ) : null}
  </Stack>
);

/** "Rent × 2, Tuition on Mar 15". */
const listOf = (dues, nameOf) =>
  [...groupBy(dues, nameOf)]
    .map(([name, [first, ...more]]) =>
      more.length > 0
        ? `${name}\u00a0×\u00a0${more.length + 1}`
        : `${name} on ${formatDay(first.date)}`,
    )
    .join(', ');

const describeUnscheduledGoals = (goals) =>
  goals.length > 0 &&
  `To set aside the rest of ${goals.map((goal) => goal.name).join(', ')}, choose a target date.`;

export const Breakdown = ({ runway }) => (
  <Card color="field" gap={10}>
    <Sum title="Money on hand" cents={runway.balanceCents} />
    <Sum
      title="Income to come"
      sign="+"
      cents={runway.incomeCents}
      detail={listOf(runway.income, (due) => due.name)}
    />
    <Sum
      title="Bills to pay"
      sign="−"
      cents={runway.billsCents}
      detail={listOf(runway.bills, (due) => due.bill.merchant)}
    />
    <Sum
      title="Kept for goals"
      sign="−"
      cents={runway.goalsCents}
      detail={describeUnscheduledGoals(runway.unscheduledGoals)}
    />
    <Sum
      bold
      title={`Left for ${countOf(runway.daysLeft, 'day')}`}
      cents={runway.freeCents}
      detail={
        runway.tightUntil &&
        `Money is tightest through ${formatDay(runway.tightUntil)}, so the weekly figure is what gets you there. It goes up once more comes in.`
      }
    />
  </Card>
);
