/** One meal plan: what a day allows, where the pace leads, and a tap to update the balance. */
import { daysBetween, formatDay } from '@quarterjar/rules/days';
import { formatPlanAmount } from '@quarterjar/rules/meal-plan';
import { Button, TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useSetBalance } from '../../hooks/mealPlan';
import { useColors } from '../../hooks/theme';
import { useToday } from '../../hooks/today';
import { openModal } from '../../stores/modals';
import { BalanceSheet } from './BalanceSheet';
import { PlanSheet } from './PlanSheet';
import { describeLeft, describeOutlook, describePlanDay, PLAN_NAMES } from './wording';

const STALE_AFTER_DAYS = 3;

const WARNING = { name: 'alert-circle', color: 'amberText' };
const SIGNS = {
  runs_out: WARNING,
  unused: WARNING,
  on_track: { name: 'checkmark-circle', color: 'link' },
};

function Outlook({ figures }) {
  const sign = SIGNS[figures.status];
  return (
    <Row gap={6}>
      {sign && <Icon {...sign} size={18} />}
      <Text size="small" bold={Boolean(sign)} color={sign?.color ?? 'muted'}>
        {describeOutlook(figures)}
      </Text>
    </Row>
  );
}

export function PaceCard({ figures }) {
  const { plan, unit, left, perDay, lastDay, knownOn } = figures;
  const { pastel, strong } = useColors().category.food;
  const setBalance = useSetBalance(plan);
  const stale = daysBetween(knownOn, useToday()) > STALE_AFTER_DAYS && !plan.weekly_allowance;

  return (
    <Card color={pastel}>
      <Stack gap={2}>
        <Row gap={6}>
          <Icon name="restaurant" color={strong} size={16} />
          <Text grow bold>
            {PLAN_NAMES[unit]}
          </Text>
          <TextButton
            title="Edit"
            label={`Edit ${PLAN_NAMES[unit].toLowerCase()}`}
            style={{ marginVertical: -11, justifyContent: 'flex-end' }}
            onPress={() => openModal(PlanSheet, { figures })}
          />
        </Row>
        <Text size="title">{formatPlanAmount(unit, perDay)} a day</Text>
        <Text size="small">
          {describeLeft(figures)}
          {stale && ` as of ${formatDay(knownOn)}`}, good through {describePlanDay(lastDay, plan)}
        </Text>
      </Stack>
      <Outlook figures={figures} />
      <Row wrap>
        {unit === 'swipes' && left > 0 && (
          <Button small grow title="Use a swipe" onPress={() => setBalance(left - 1)} />
        )}
        <Button
          small
          grow
          variant="raised"
          title="Update balance"
          onPress={() => openModal(BalanceSheet, { figures })}
        />
      </Row>
    </Card>
  );
}
