import { formatShortMoney } from '@quarterjar/rules/money';
import { limitBreaker } from '@quarterjar/rules/term/limit';
import { Banner } from '../../components/Banner';
import { useFigures } from '../../hooks/data';
import { useKeepOut } from '../../hooks/keepOut';
import { toastSuccess } from '../../stores/toast';

/** On Home, when rent or tuition alone has turned the ring red. */
export function KeepOutOffer() {
  const row = useFigures(limitBreaker);
  const keepOut = useKeepOut();
  if (!row) return null;

  return (
    <Banner
      message={`${row.merchant} (${formatShortMoney(row.spent_cents)}) takes up your whole weekly limit.`}
      action="Keep it out"
      onAction={() =>
        keepOut(row).then(() => toastSuccess(`${row.merchant} is kept out of the limit`))
      }
    />
  );
}
