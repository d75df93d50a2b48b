import { TREND_DAYS, trendFigures } from '@quarterjar/rules/insights';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { useDeferredFigures } from '../../hooks/data';
import { useRefresh } from '../../hooks/refresh';
import { openModal } from '../../stores/modals';
import { AddSheet } from '../transactions/AddSheet';
import { CategoriesCard } from './CategoriesCard';
import { TrendCard } from './TrendCard';
import { WeekSummary } from './WeekSummary';

const RANGES = TREND_DAYS.map((value) => ({ value, title: `${value} days` }));

export function InsightsScreen() {
  const [dayCount, setDayCount] = useState(TREND_DAYS[0]);
  const trend = useDeferredFigures(trendFigures, dayCount);

  return (
    <Screen title="Insights" refresh={useRefresh()}>
      <Segmented label="Range" options={RANGES} value={dayCount} onChange={setDayCount} />
      {trend ? (
        <>
          <TrendCard trend={trend} />
          <CategoriesCard categories={trend.categories} />
        </>
      ) : (
        <Card>
          <EmptyState
            icon="analytics-outline"
            title={`No spending in the last ${dayCount} days`}
            message="Your charts fill in as purchases arrive."
            action="Log a purchase"
            onAction={() => openModal(AddSheet)}
          />
        </Card>
      )}
      <WeekSummary />
    </Screen>
  );
}
