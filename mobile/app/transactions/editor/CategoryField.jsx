import { withCategory } from '@quarterjar/rules/entry-form';
import { useController } from 'react-hook-form';
import { CategoryChips } from '../../../components/CategoryChips';
import { Labelled } from '../../../components/Field';

export function CategoryField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'category' });
  return (
    <Labelled label="Category" error={fieldState.error?.message}>
      <CategoryChips
        value={field.value}
        onChange={(category) => form.fill(withCategory(form.getValues(), category))}
      />
    </Labelled>
  );
}
