import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormTextField } from '../../components/inputs/FormTextField';
import { ListGroup } from '../../components/lists/ListGroup';
import { Sheet } from '../../components/overlays/Sheet';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useServices } from '../../hooks/useServices';
import { getUserMessage } from '../../models/errors';
import { createTagNameSchema, type Tag, type TagKind } from '../../models/tags';
import { renameTag } from '../../services/tags/editTags';
import { addTag } from '../../services/tags/tags';
import { showToast } from '../../stores/toastStore';

interface TagNameSheetProps {
  kind: TagKind;
  /** The tag to rename; null adds one. */
  tag: Tag | null;
  onClose: () => void;
}

export function TagNameSheet({ kind, tag, onClose }: TagNameSheetProps): ReactElement {
  const context = useServices();
  const { form, closeForm, cancelForm } = useDraftForm({
    draftKey: `${kind}:${tag?.id ?? 'new'}`,
    schema: z.object({ name: createTagNameSchema(kind) }),
    initialValues: { name: tag?.name ?? '' },
    onClose,
  });
  const { control, handleSubmit, setError } = form;

  const saveName = handleSubmit(async ({ name }) => {
    try {
      await (tag ? renameTag(context, kind, tag.id, name) : addTag(context, kind, name));
      closeForm();
      showToast({ kind: 'success', message: `“${name}” saved` });
    } catch (error) {
      setError('name', { message: getUserMessage(error) });
    }
  });

  return (
    <Sheet
      title={`${tag ? 'Rename' : 'New'} ${kind}`}
      onClose={cancelForm}
      action={{ label: 'Done', onPress: () => saveName() }}
    >
      <ListGroup footer={tag ? 'Earlier photos show the new name too.' : undefined}>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => saveName()}
        />
      </ListGroup>
    </Sheet>
  );
}
