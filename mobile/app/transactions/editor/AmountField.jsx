/** The amount, always typed positive, and the choice that gives it its sign. */
import { DIRECTIONS, withDirection } from '@quarterjar/rules/entry-form';
import { capitalize } from '@quarterjar/rules/text';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { TextButton } from '../../../components/Button';
import { DollarsField, getNextFieldProps } from '../../../components/Field';
import { Segmented } from '../../../components/Segmented';

const OPTIONS = DIRECTIONS.map((value) => ({ value, title: capitalize(value) }));

export function AmountField({ form, autoFocus }) {
  const [direction, category] = useWatch({
    control: form.control,
    name: ['direction', 'category'],
  });
  const [choosing, setChoosing] = useState(false);

  function choose(chosen) {
    form.fill(withDirection({ category }, chosen));
    setChoosing(false);
  }

  return (
    <>
      <DollarsField
        big
        form={form}
        name="amount_cents"
        label="Amount"
        autoFocus={autoFocus}
        {...getNextFieldProps(form, 'merchant')}
        trailing={
          <TextButton
            title={capitalize(direction)}
            icon={choosing ? 'chevron-up' : 'chevron-down'}
            aria-expanded={choosing}
            style={{ paddingHorizontal: 12 }}
            onPress={() => setChoosing(!choosing)}
          />
        }
      />
      {choosing && (
        <Segmented label="Money out or in" options={OPTIONS} value={direction} onChange={choose} />
      )}
    </>
  );
}
