/** A student's entry beside the bank row that may repeat it, to merge or to keep. */
import { describeDay } from '@quarterjar/rules/days';
import { formatMoney } from '@quarterjar/rules/money';
import { capitalize, countOf } from '@quarterjar/rules/text';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loading } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useDuplicatePair } from '../../hooks/banks';
import { useColors } from '../../hooks/theme';
import { useToday } from '../../hooks/today';
import { openModal } from '../../stores/modals';

function Side({ heading, icon, row }) {
  const tint = useColors().category[row.category];
  const amount = formatMoney(row.amount_cents);
  const facts = [
    describeDay(row.date, useToday()),
    capitalize(row.category),
    row.pending && 'Pending',
    row.items.length > 0 && countOf(row.items.length, 'item'),
    row.receipt_image_path && 'Receipt photo',
    row.note && `“${row.note}”`,
  ];

  return (
    <Card color={tint.pastel} gap={2} style={{ flex: 1, padding: 12 }}>
      <Row gap={6}>
        <Icon name={icon} color={tint.strong} size={15} />
        <Text size="caption" color="muted">
          {heading}
        </Text>
      </Row>
      <Text amount {...(amount.length > 7 ? { bold: true } : { size: 'title' })}>
        {amount}
      </Text>
      <Text bold lines={3}>
        {row.merchant}
      </Text>
      {facts.filter(Boolean).map((fact) => (
        <Text key={fact} size="caption" color="muted" lines={3}>
          {fact}
        </Text>
      ))}
    </Card>
  );
}

function Comparison({ entry, bankRow }) {
  const tipCents = bankRow.amount_cents - entry.amount_cents;
  return (
    <>
      <Row align="stretch">
        <Side heading="You logged" icon="person" row={entry} />
        <Side heading="Your bank" icon="card" row={bankRow} />
      </Row>
      {tipCents > 0 && (
        <Banner tone="info" message={`The extra ${formatMoney(tipCents)} may be your tip.`} />
      )}
      <Text size="small" color="muted">
        Merge leaves one purchase: the bank’s, with your category, note, items and receipt.
        {bankRow.pending && ' It’s still pending, so it counts once it posts.'}
      </Text>
    </>
  );
}

function DuplicatePair({ entry, close }) {
  const { bankRow, error, retry, merge, keep } = useDuplicatePair(entry, close);
  const choices = (
    <>
      <Button title="Merge" onPress={merge} />
      <Button title="Keep both" variant="outline" onPress={keep} />
    </>
  );
  const waiting = error ? <ErrorBanner error={error} onRetry={retry} /> : <Loading />;

  return (
    <Sheet title="Same purchase?" footer={bankRow && choices}>
      {bankRow ? <Comparison entry={entry} bankRow={bankRow} /> : waiting}
    </Sheet>
  );
}

export const reviewDuplicate = (entry) => openModal(DuplicatePair, { entry });
