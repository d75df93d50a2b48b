import { DateField } from '../../components/DateField';
import { DeleteButton } from '../../components/DeleteButton';
import { DollarsField, Field, getNextFieldProps } from '../../components/Field';
import { FormSheet } from '../../components/Sheet';
import { useGoalForm } from '../../hooks/goals';

/** Edits a `goal`, or adds one. */
export function GoalSheet({ goal, close }) {
  const { form, earliestDay } = useGoalForm(goal, close);
  return (
    <FormSheet title={goal ? 'Edit goal' : 'New goal'} form={form}>
      <Field
        autoFocus={!goal}
        form={form}
        name="name"
        label="Name"
        placeholder="What are you saving for?"
        {...getNextFieldProps(form, 'target_cents')}
      />
      <DollarsField form={form} name="target_cents" label="Target" />
      <DateField optional form={form} name="target_date" label="Target date" min={earliestDay} />
      {goal && (
        <DeleteButton kind="goals" id={goal.id} noun="goal" label={goal.name} onDeleted={close} />
      )}
    </FormSheet>
  );
}
