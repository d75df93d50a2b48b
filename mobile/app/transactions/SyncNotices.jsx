/** Says when changes are waiting or were refused, and lets the student settle the refused ones. */
import { countOf } from '@quarterjar/rules/text';
import { useEffect } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useLedger, useLedgerState, useRecords } from '../../hooks/data';
import { openModal, swapModal } from '../../stores/modals';
import { Editor } from './editor/Editor';

const TROUBLES = {
  offline: 'You’re offline. Changes will upload when you reconnect.',
  busy: 'The server asked us to slow down. Your changes will upload shortly.',
  failing: 'The server is having trouble. Your changes are safe here, and we’ll keep trying.',
};

const useRefused = () => useLedgerState((state) => state.outbox).filter((entry) => entry.refusal);

function RefusedChange({ entry }) {
  const ledger = useLedger();
  const transaction = useRecords('transactions').find(({ id }) => id === entry.id);
  return (
    <Card color="blush">
      <Text bold>{entry.label}</Text>
      <Text size="small">{entry.refusal}</Text>
      <Row wrap>
        {transaction && (
          <Button
            small
            grow
            variant="raised"
            title="Edit"
            onPress={() => swapModal(Editor, { transaction })}
          />
        )}
        <Button small grow variant="raised" title="Retry" onPress={() => ledger.retry(entry)} />
        <Button small grow variant="raised" title="Discard" onPress={() => ledger.discard(entry)} />
      </Row>
    </Card>
  );
}

function RefusedChanges({ close }) {
  const refused = useRefused();
  useEffect(() => {
    if (refused.length === 0) close();
  }, [refused.length, close]);

  return (
    <Sheet title="Not saved">
      {refused.map((entry) => (
        <RefusedChange key={entry.key} entry={entry} />
      ))}
    </Sheet>
  );
}

export function SyncNotices() {
  const trouble = useLedgerState((state) => state.trouble);
  const { length: refusedCount } = useRefused();
  return (
    <>
      {trouble && <Banner tone="info" icon="cloud-offline-outline" message={TROUBLES[trouble]} />}
      {refusedCount > 0 && (
        <Banner
          tone="error"
          message={`${countOf(refusedCount, 'change')} couldn’t be saved.`}
          action="Review"
          onAction={() => openModal(RefusedChanges)}
        />
      )}
    </>
  );
}
