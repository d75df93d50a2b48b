import { formatShortMoney } from '@quarterjar/rules/money';
import { countOf } from '@quarterjar/rules/text';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button, TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useBills, useFoundBills } from '../../hooks/bills';
import { useOnline } from '../../hooks/data';
import { openModal } from '../../stores/modals';
import { BillRow, FoundBill } from './BillRow';
import { BillSheet } from './BillSheet';

const Total = ({ standings, yearlyCents }) => (
  <Card color="aqua" gap={0}>
    <Text size="title">{formatShortMoney(yearlyCents)} a year</Text>
    <Text size="small">
      {countOf(standings.length, 'bill')}, about{' '}
      {formatShortMoney(Math.round(yearlyCents / 1200) * 100)} a month
    </Text>
  </Card>
);

const NoBills = ({ looking }) =>
  looking ? (
    <Loading label="Looking for bills" />
  ) : (
    <EmptyState
      icon="calendar"
      title="No bills yet"
      message="Add your rent, phone or a subscription. Charges that repeat show up here by themselves."
    />
  );

export function BillsScreen() {
  const online = useOnline();
  const figures = useBills();
  const { standings } = figures;
  const { found, ...finder } = useFoundBills();

  return (
    <Sheet
      full
      title="Bills"
      footer={<Button title="Add a bill" onPress={() => openModal(BillSheet)} />}
    >
      {standings.length > 0 && <Total {...figures} />}
      {online ? (
        <ErrorBanner error={finder.error} onRetry={finder.retry} />
      ) : (
        <Banner
          tone="info"
          icon="cloud-offline"
          message="You’re offline. We’ll look for new bills when you’re back."
        />
      )}
      {found.length > 0 && (
        <Section title="Are these bills?">
          {found.map((bill) => (
            <FoundBill
              key={`${bill.merchant} ${bill.amount_cents} ${bill.next_date}`}
              bill={bill}
              onConfirm={finder.confirm}
              onDismiss={finder.dismiss}
            />
          ))}
        </Section>
      )}
      {standings.length > 0 && (
        <Section title="Due next">
          {standings.map((standing) => (
            <BillRow
              key={standing.bill.id}
              standing={standing}
              onPress={() => openModal(BillSheet, { standing })}
            />
          ))}
        </Section>
      )}
      {standings.length + found.length === 0 && <NoBills looking={finder.looking} />}
      {online && finder.dismissedCount > 0 && (
        <TextButton
          title={`Bring back ${finder.dismissedCount} dismissed`}
          onPress={finder.restoreDismissed}
        />
      )}
    </Sheet>
  );
}
