/** The merchant, with suggestions from the student's own, which bring their category along. */
import { withCategory } from '@quarterjar/rules/entry-form';
import { merchantKey } from '@quarterjar/rules/text';
import { knownMerchants } from '@quarterjar/rules/usuals';
import { useRef, useState } from 'react';
import { Chip, Chips } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { useDeferredFigures } from '../../../hooks/data';

const MAX_SUGGESTIONS = 3;

export function MerchantField({ form }) {
  const known = useDeferredFigures(knownMerchants);
  const [typedKey, setTypedKey] = useState('');
  /** The category that was filled in for the student, and the fields as they were before. */
  const remembered = useRef(null);
  const suggestions = known.filter(
    ({ key }) => typedKey && key !== typedKey && key.includes(typedKey),
  );

  function enter(merchant) {
    const key = merchantKey(merchant);
    setTypedKey(key);
    form.fill({ merchant });

    if (remembered.current?.category === form.getValues('category'))
      form.fill(remembered.current.before);
    const { category, direction } = form.getValues();
    const usual = category ? undefined : known.find((each) => each.key === key)?.category;
    remembered.current = usual && { category: usual, before: { category, direction } };
    if (usual) form.fill(withCategory({ direction }, usual));
  }

  return (
    <>
      <Field
        form={form}
        name="merchant"
        label="Merchant"
        placeholder="Where was it?"
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={enter}
      />
      {suggestions.length > 0 && (
        <Chips>
          {suggestions.slice(0, MAX_SUGGESTIONS).map(({ key, merchant }) => (
            <Chip key={key} icon="time-outline" title={merchant} onPress={() => enter(merchant)} />
          ))}
        </Chips>
      )}
    </>
  );
}
