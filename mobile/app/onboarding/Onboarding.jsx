/** The three steps after signing up. The step is part of the profile, so they resume anywhere. */
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SunnyPage } from '../../components/SunnyPage';
import { useLedger, useProfile } from '../../hooks/data';
import { useColors } from '../../hooks/theme';
import { useWeeklyLimitForm } from '../../hooks/weeklyLimit';
import { FormPage } from '../auth/FormPage';
import { LinkBankButton } from '../banks/LinkBankButton';
import { CampusChoices } from './CampusChoices';
import { WeeklyLimitField } from './WeeklyLimitField';

function CampusStep({ next, page }) {
  const [campusId, setCampusId] = useState(useProfile().campus_id ?? undefined);
  return (
    <SunnyPage
      {...page}
      title="Where do you study?"
      subtitle="Pick your campus to get its money-saving tips."
      footer={
        <Button title="Continue" variant="welcome" onPress={() => next({ campus_id: campusId })} />
      }
    >
      <Card color="sheet" style={{ padding: 10 }}>
        <CampusChoices value={campusId} onChoose={setCampusId} />
      </Card>
    </SunnyPage>
  );
}

function LimitStep({ next, page }) {
  const form = useWeeklyLimitForm(next);
  return (
    <FormPage
      {...page}
      form={form}
      title="Set a weekly limit"
      subtitle="What can you spend from Monday to Sunday? You can change it any time."
      action="Continue"
    >
      <WeeklyLimitField form={form} />
    </FormPage>
  );
}

function BankStep({ next, page }) {
  const { features } = useProfile();
  const { category: tints } = useColors();
  return (
    <SunnyPage
      {...page}
      title={features.bank ? 'Link your bank' : 'You’re all set'}
      subtitle={
        features.bank
          ? 'Card purchases then log themselves.'
          : 'Log a purchase and watch your ring move.'
      }
      footer={
        <>
          {features.bank && <LinkBankButton onLinked={() => next()} />}
          <Button
            title={features.bank ? 'Skip, log manually' : 'Start logging'}
            variant={features.bank ? 'outline' : 'welcome'}
            onPress={next}
          />
        </>
      }
    >
      <Card color="sheet" style={{ padding: 10 }}>
        {features.bank && (
          <>
            <ListRow
              icon="lock-closed"
              tint={tints.groceries}
              title="Your login stays private"
              detail="You sign in through Plaid. We never see your bank password."
            />
            <ListRow
              icon="eye"
              tint={tints.transportation}
              title="Read-only"
              detail="Quarterjar can’t move your money. Unlink whenever you like."
            />
          </>
        )}
        <ListRow
          icon="cash"
          tint={tints.drink}
          title="Cash counts too"
          detail="Add any purchase in a few taps, even offline."
        />
      </Card>
    </SunnyPage>
  );
}

const STEPS = [CampusStep, LimitStep, BankStep];

export function Onboarding({ step }) {
  const ledger = useLedger();
  const Step = STEPS[step - 1];
  const goTo = (target, changes) =>
    ledger.updateProfile({ ...changes, onboarding_step: target > STEPS.length ? null : target });

  const page = {
    corner: `Step ${step} of ${STEPS.length}`,
    onBack: step > 1 && (() => goTo(step - 1)),
  };
  return <Step page={page} next={(changes) => goTo(step + 1, changes)} />;
}
