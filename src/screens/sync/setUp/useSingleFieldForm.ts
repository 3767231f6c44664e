import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { getUserMessage, hasErrorCode } from '../../../models/errors';

interface SingleFieldForm {
  fieldProps: { value: string; onChangeText: (text: string) => void; error?: string };
  isSubmitting: boolean;
  submitForm: () => Promise<void>;
}

/** A form of one text field, which also shows beside that field why `onSubmit` rejected. */
export function useSingleFieldForm(
  schema: z.ZodType<string, string>,
  initialText: string,
  onSubmit: (text: string) => Promise<void>,
): SingleFieldForm {
  const form = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const { field, fieldState, formState } = useController({ control: form.control, name: 'text' });

  const validateAndSubmit = form.handleSubmit(({ text }) =>
    onSubmit(text).catch((error) => {
      if (!hasErrorCode(error, 'cancelled'))
        form.setError('text', { message: getUserMessage(error) });
    }),
  );

  return {
    fieldProps: {
      value: field.value,
      onChangeText: field.onChange,
      error: fieldState.error?.message,
    },
    isSubmitting: formState.isSubmitting,
    submitForm: async () => {
      if (!formState.isSubmitting) await validateAndSubmit();
    },
  };
}
