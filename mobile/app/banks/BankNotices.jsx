/** On Home: what is amiss with a bank, and the one question that its rows raise next. */
import { unexplainedPayment, waitingDuplicates } from '@quarterjar/rules/bank-notices';
import { countOf } from '@quarterjar/rules/text';
import { Banner } from '../../components/Banner';
import { useFigures, useRecords } from '../../hooks/data';
import { BankTrouble } from './BankTrouble';
import { reviewDuplicate } from './DuplicatePair';
import { PaymentQuestion } from './PaymentQuestion';

function NextQuestion() {
  const duplicates = useFigures(waitingDuplicates);
  const payment = useFigures(unexplainedPayment);
  if (duplicates.length === 0) return payment && <PaymentQuestion payment={payment} />;
  return (
    <Banner
      icon="copy"
      message={`${countOf(duplicates.length, 'purchase')} may be here twice.`}
      action="Review"
      onAction={() => reviewDuplicate(duplicates[0])}
    />
  );
}

export function BankNotices() {
  const banks = useRecords('bank_items');
  if (banks.length === 0) return null;
  return (
    <>
      <BankTrouble banks={banks} />
      <NextQuestion />
    </>
  );
}
