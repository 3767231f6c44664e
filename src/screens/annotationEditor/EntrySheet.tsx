import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormTextField } from '../../components/inputs/FormTextField';
import type { TextFieldProps } from '../../components/inputs/TextField';
import { ListGroup } from '../../components/lists/ListGroup';
import { Sheet } from '../../components/overlays/Sheet';
import { useDraftForm } from '../../hooks/useDraftForm';

interface EntrySheetProps<Value> extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'inputMode'
> {
  title: string;
  footer: string;
  draftKey: string;
  schema: z.ZodType<Value, string>;
  initialText: string;
  /** Returns false to keep the sheet open. */
  onSubmit: (value: Value) => boolean;
  onClose: () => void;
}

/** A sheet with a single validated field. */
export function EntrySheet<Value>({
  title,
  footer,
  draftKey,
  schema,
  initialText,
  onSubmit,
  onClose,
  ...fieldProps
}: EntrySheetProps<Value>): ReactElement {
  const { form, closeForm, cancelForm } = useDraftForm<{ entry: string }, { entry: Value }>({
    draftKey,
    schema: z.object({ entry: schema }),
    initialValues: { entry: initialText },
    onClose,
  });
  const submitForm = form.handleSubmit(({ entry }) => {
    if (onSubmit(entry)) closeForm();
  });

  return (
    <Sheet title={title} action={{ label: 'Apply', onPress: submitForm }} onClose={cancelForm}>
      <ListGroup footer={footer}>
        <FormTextField
          {...fieldProps}
          control={form.control}
          name="entry"
          autoFocus
          isStacked
          returnKeyType="done"
          onSubmitEditing={() => void submitForm()}
        />
      </ListGroup>
    </Sheet>
  );
}
