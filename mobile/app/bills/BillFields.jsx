import { CADENCES } from '@quarterjar/rules/bills/schedule';
import { BILL_CATEGORIES } from '@quarterjar/rules/schemas/bills';
import { useController } from 'react-hook-form';
import { CategoryChips } from '../../components/CategoryChips';
import { DateField } from '../../components/DateField';
import { DollarsField, Field, Labelled, getNextFieldProps } from '../../components/Field';
import { Row } from '../../components/Layout';
import { Segmented } from '../../components/Segmented';
import { SwitchRow } from '../../components/SwitchRow';
import { CADENCE_NAMES } from './wording';

const CADENCE_OPTIONS = CADENCES.map((value) => ({ value, title: CADENCE_NAMES[value] }));

const REMINDER_OPTIONS = [
  { value: null, title: 'Off' },
  { value: 1, title: '1 day' },
  { value: 2, title: '2 days' },
  { value: 7, title: '1 week' },
];

function Choice({ as: Control, form, name, label, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <Control label={label} value={field.value} onChange={field.onChange} {...props} />
    </Labelled>
  );
}

export function BillFields({ form, autoFocus }) {
  const { field: keptOut } = useController({ control: form.control, name: 'kept_out' });
  return (
    <>
      <Field
        autoFocus={autoFocus}
        form={form}
        name="merchant"
        label="Name"
        placeholder="Rent, phone, Spotify"
        {...getNextFieldProps(form, 'amount_cents')}
      />
      <Row align="flex-start">
        <DollarsField grow form={form} name="amount_cents" label="Amount" />
        <DateField grow form={form} name="next_date" label="Next due" />
      </Row>
      <Choice as={Segmented} form={form} name="cadence" label="Repeats" options={CADENCE_OPTIONS} />
      <Choice
        as={CategoryChips}
        form={form}
        name="category"
        label="Category"
        categories={BILL_CATEGORIES}
      />
      <Choice
        as={Segmented}
        form={form}
        name="remind_days"
        label="Remind me before"
        options={REMINDER_OPTIONS}
      />
      <SwitchRow
        title="Keep out of weekly limit"
        detail="It still shows in Activity, Insights and your runway."
        value={keptOut.value}
        onChange={keptOut.onChange}
      />
    </>
  );
}
