/** One linked bank: its accounts, how fresh it is, and what can be done with it. */
import { describeAccount, describeAge } from '@quarterjar/rules/bank-notices';
import { formatMoney } from '@quarterjar/rules/money';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useUnlink } from '../../hooks/banks';
import { useOnline } from '../../hooks/data';
import { useNow } from '../../hooks/today';
import { BankTrouble, reconnect } from './BankTrouble';

function Account({ account }) {
  const { type, balance_cents: cents } = account;
  const isDebt = ['credit', 'loan'].includes(type) && cents > 0;
  return (
    <Row spread>
      <Text size="small">{describeAccount(account)}</Text>
      {cents !== null && (
        <Text amount size="small" color="muted">
          {formatMoney(cents)}
          {isDebt && ' owed'}
        </Text>
      )}
    </Row>
  );
}

export function BankCard({ bank }) {
  const now = useNow();
  const { unlink, unlinking } = useUnlink(bank);
  const button = { small: true, grow: true, variant: 'raised', disabled: !useOnline() };
  const { institution_name: name, last_synced_at: syncedAt } = bank;
  const needsSignIn = bank.status !== 'active' || bank.login_ends_soon;

  return (
    <Card color="mist" gap={10} role="group" aria-label={name}>
      <Row gap={12}>
        <IconDisc name="business" color="indigo" />
        <Stack grow gap={0}>
          <Text bold>{name}</Text>
          <Text size="caption" color="muted">
            {syncedAt ? `Last synced ${describeAge(syncedAt, now)}` : 'Not synced yet'}
          </Text>
        </Stack>
      </Row>
      <BankTrouble quiet banks={[bank]} />
      {bank.accounts.map((account) => (
        <Account key={account.id} account={account} />
      ))}
      <Row wrap>
        <Button
          {...button}
          variant={needsSignIn ? 'primary' : 'raised'}
          title={bank.status === 'unlinked' ? 'Link again' : 'Sign in again'}
          onPress={() => reconnect(bank)}
        />
        <Button {...button} title="Unlink" busy={unlinking} onPress={unlink} />
      </Row>
    </Card>
  );
}
