import { formatDay } from '@quarterjar/rules/days';
import { formatShortMoney } from '@quarterjar/rules/money';
import { useEffect } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useRunway, useRunwayLimit } from '../../hooks/term';
import { openModal } from '../../stores/modals';
import { BillsCard } from '../bills/BillsCard';
import { BasicNeeds } from './BasicNeeds';
import { Breakdown } from './Breakdown';
import { BurnDown } from './BurnDown';
import { RunwaySummary } from './RunwaySummary';
import { TermSheet } from './TermSheet';

function LimitOffer({ runway }) {
  const offer = useRunwayLimit(runway);
  if (!offer || offer.inPlace) return null;
  return (
    <>
      <Button
        title={`Make ${formatShortMoney(offer.limitCents)} my weekly limit`}
        onPress={offer.adopt}
      />
      {runway.coveredBills.length > 0 && (
        <Text center size="caption" color="muted">
          Your bills are already set aside, so they’ll stay out of it.
        </Text>
      )}
    </>
  );
}

export function RunwayScreen({ close }) {
  const runway = useRunway();
  const over = !runway || runway.status === 'ended';
  useEffect(() => {
    if (over) close();
  }, [over, close]);
  if (over) return null;

  const edit = () => openModal(TermSheet, { runway });
  return (
    <Sheet full title="Term runway">
      <RunwaySummary runway={runway} />
      {runway.lateIncome.map(({ name, leftCents, date }, index) => (
        <Banner
          key={index}
          message={`${name}: ${formatShortMoney(leftCents)} was expected on ${formatDay(date)}. It is left out until it arrives.`}
          action="Update"
          onAction={edit}
        />
      ))}
      <BurnDown runway={runway} />
      <LimitOffer runway={runway} />
      <Section title="How it adds up" action="Edit" actionLabel="Edit term" onAction={edit}>
        <Breakdown runway={runway} />
        <BillsCard />
      </Section>
      {runway.status !== 'lasts' && <BasicNeeds />}
    </Sheet>
  );
}
