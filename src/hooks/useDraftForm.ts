import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { confirmDiscardChanges } from '../stores/dialogStore';
import { getDraftSlot } from '../stores/draftStore';

interface DraftFormOptions<Input, Output> {
  draftKey: string;
  schema: z.ZodType<Output, Input>;
  initialValues: Input;
  onClose: () => void;
}

interface DraftForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Drops the draft and closes. */
  closeForm: () => void;
  /** Like `closeForm`, but asks first when there are unsaved changes. */
  cancelForm: () => Promise<void>;
}

/** A form whose unsaved values are there again when it reopens after the lock. */
export function useDraftForm<Input extends FieldValues, Output>({
  draftKey,
  schema,
  initialValues,
  onClose,
}: DraftFormOptions<Input, Output>): DraftForm<Input, Output> {
  const draftSlot = useMemo(() => getDraftSlot<Input>(draftKey), [draftKey]);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: (draftSlot.readDraft() ?? initialValues) as DefaultValues<Input>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => draftSlot.writeDraft({ ...values }),
      }),
    [form, draftSlot],
  );

  function closeForm(): void {
    draftSlot.clearDraft();
    onClose();
  }

  async function cancelForm(): Promise<void> {
    const values = form.getValues();
    const isDirty = Object.keys(initialValues).some(
      (name) => JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]),
    );
    if (!isDirty || (await confirmDiscardChanges())) closeForm();
  }

  return { form, closeForm, cancelForm };
}
