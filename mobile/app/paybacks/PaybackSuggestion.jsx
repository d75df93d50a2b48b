/** Asks whether money that came in is a friend paying back. */
import { describeDay, formatDay } from '@quarterjar/rules/days';
import { formatMoney } from '@quarterjar/rules/money';
import { suggestedPaybacks } from '@quarterjar/rules/payback-suggestions';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFigures } from '../../hooks/data';
import { useSuggestionAnswers } from '../../hooks/paybacks';
import { useToday } from '../../hooks/today';

function questionOf({ payers, recorded }) {
  if (recorded)
    return `Is this the payment from ${recorded.name} that you recorded on ${formatDay(recorded.date)}?`;
  return `Is this ${payers.length === 1 ? payers[0].name : 'a friend'} paying you back?`;
}

export function SuggestionCard({ suggestion }) {
  const { row, payers, recorded } = suggestion;
  const { accept, matchRecorded, decline } = useSuggestionAnswers(suggestion);
  const [busy, setBusy] = useState(false);

  const answers = [
    ...(recorded ? [['Same payment', matchRecorded]] : []),
    ...payers.map((payer) => [
      `${recorded ? 'Another' : 'Yes,'} from ${payer.name}`,
      () => accept(payer),
    ]),
    ['No', decline],
  ];

  function once(answer) {
    setBusy(true);
    return answer().finally(() => setBusy(false));
  }

  return (
    <Card color="mist">
      <Stack gap={2}>
        <Text bold>{questionOf(suggestion)}</Text>
        <Text size="caption" color="muted">
          {[formatMoney(-row.amount_cents), row.merchant, describeDay(row.date, useToday())].join(
            ' · ',
          )}
        </Text>
      </Stack>
      <Row wrap>
        {answers.map(([title, answer]) => (
          <Button
            key={title}
            small
            grow
            variant="raised"
            title={title}
            disabled={busy}
            onPress={() => once(answer)}
          />
        ))}
      </Row>
    </Card>
  );
}

/** Home asks about one at a time. */
export function PaybackSuggestion() {
  const [newest] = useFigures(suggestedPaybacks);
  return newest ? <SuggestionCard key={newest.row.id} suggestion={newest} /> : null;
}
