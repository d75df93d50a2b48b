import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { BillsCard } from '../bills/BillsCard';
import { MealPlanCard } from '../meal-plan/MealPlanCard';
import { PaybacksCard } from '../paybacks/PaybacksCard';
import { RunwayCard } from '../term/RunwayCard';
import { SyncNotices } from '../transactions/SyncNotices';
import { Goals } from './Goals';
import { WeeklyBudgets } from './WeeklyBudgets';

export const BudgetsScreen = () => (
  <Screen title="Budgets & goals">
    <SyncNotices />
    <RunwayCard />
    <WeeklyBudgets />
    <Goals />
    <Section title="Student life">
      <BillsCard />
      <PaybacksCard />
      <MealPlanCard />
    </Section>
  </Screen>
);
