/** The logic that every form shares. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

/**
 * Checks the fields with `schema`, then hands its output to `onSubmit`. A refusal that names a field
 * shows beside it; any other failure is `error`. A second tap during a submit does nothing.
 */
export function useSubmitForm({ schema, defaults, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: defaults });
  const { isDirty: dirty, isSubmitting: busy, isSubmitted } = form.formState;
  const [error, setError] = useState(null);
  const submitting = useRef(false);

  function showFailure(failure) {
    const refused = Object.entries(failure.fields ?? {}).filter(([name]) => name in defaults);
    for (const [name, message] of refused) form.setError(name, { message }, { shouldFocus: true });
    if (refused.length === 0) setError(failure);
  }

  async function submit() {
    if (submitting.current) return;
    submitting.current = true;
    setError(null);
    await form
      .handleSubmit((values) => onSubmit(values))()
      .catch(showFailure);
    submitting.current = false;
  }

  /** Sets fields as if the student had typed them. */
  function fill(values) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
    }
  }

  return { ...form, submit, fill, error, dirty, busy };
}
