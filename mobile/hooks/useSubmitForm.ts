import { listViolations } from '@lotline/core';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { ValidationError } from '@/services/sync/record';
import { getErrorMessage } from '@/utils/toast';

/** Shows a `ValidationError` from `onSubmit` beside its fields, and any other error on the form. */
export function useSubmitForm<Values extends FieldValues>(
  defaultValues: Values,
  onSubmit: (values: Values) => Promise<unknown>,
) {
  const form = useForm<Values>({ defaultValues: defaultValues as DefaultValues<Values> });
  const isSubmittingRef = useRef(false);

  function showError(error: unknown) {
    const violations =
      error instanceof ValidationError ? error.violations : [{ message: getErrorMessage(error) }];
    // In reverse order, so that the first violation keeps its message and the focus.
    for (const { field = 'root', message } of [...violations].reverse()) {
      if (field in form.getValues())
        form.setError(field as Path<Values>, { message }, { shouldFocus: true });
      else form.setError('root', { message });
    }
  }

  async function submitForm() {
    // A second tap can arrive before the button is rendered as disabled.
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    form.clearErrors();
    await form.handleSubmit((values) => onSubmit(values).catch(showError))();
    isSubmittingRef.current = false;
  }

  return { ...form, submitForm: () => void submitForm() };
}

export type SubmitForm<Values extends FieldValues> = ReturnType<typeof useSubmitForm<Values>>;

/** A form that is validated by a request schema from `core/` and then sent to the server. */
export function useRequestForm<Values extends FieldValues>(
  schema: z.ZodType<Values>,
  defaultValues: NoInfer<Values>,
  sendRequest: (values: Values) => Promise<unknown>,
) {
  const { mutateAsync } = useMutation({ mutationFn: sendRequest, gcTime: 0 });
  return useSubmitForm(defaultValues, async (values) => {
    const result = schema.safeParse(values);
    if (!result.success) throw new ValidationError(listViolations(result.error));
    await mutateAsync(result.data);
  });
}
