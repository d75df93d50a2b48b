import { useController } from 'react-hook-form';
import { Field, Labelled } from '../../components/Field';
import { Segmented } from '../../components/Segmented';
import { FormSheet } from '../../components/Sheet';
import { useCheckInForm } from '../../hooks/checkIn';
import { MOODS } from './moods';

export function CheckInSheet({ checkIn, close }) {
  const form = useCheckInForm(checkIn, close);
  const { field: mood } = useController({ control: form.control, name: 'mood' });
  return (
    <FormSheet title="Today’s check-in" form={form}>
      <Labelled label="Money felt">
        <Segmented label="Money felt" options={MOODS} value={mood.value} onChange={mood.onChange} />
      </Labelled>
      <Field
        autoFocus
        multiline
        form={form}
        name="note"
        label="Note"
        placeholder="What made it feel that way?"
      />
    </FormSheet>
  );
}
