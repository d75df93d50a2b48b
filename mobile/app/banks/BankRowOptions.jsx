/** In the editor: once a bank row's category is changed, the offer to make that a rule. */
import { canRememberMerchant } from '@quarterjar/rules/peer-payments';
import { capitalize } from '@quarterjar/rules/text';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { SwitchRow } from '../../components/SwitchRow';
import { useAlwaysFile } from '../../hooks/banks';

export function BankRowOptions({ editor: { transaction, form, onSave } }) {
  const alwaysFile = useAlwaysFile();
  const category = useWatch({ control: form.control, name: 'category' });
  const [always, setAlways] = useState(false);
  if (!transaction || !canRememberMerchant(transaction)) return null;
  if (category === transaction.category && !always) return null;

  function choose(on) {
    setAlways(on);
    onSave('merchant rule', on ? (saved) => alwaysFile(saved, saved.category) : null);
  }

  return (
    <SwitchRow
      title="Always file this merchant here"
      detail={`${transaction.merchant} goes under ${capitalize(category)}, past and future.`}
      value={always}
      onChange={choose}
    />
  );
}
