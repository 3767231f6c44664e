import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '../../components/inputs/FormTextField';
import { ListGroup } from '../../components/lists/ListGroup';
import { Sheet } from '../../components/overlays/Sheet';
import { useServices } from '../../hooks/useServices';
import { getUserMessage } from '../../models/errors';
import { createTagNameSchema, type Tag, type TagKind } from '../../models/tags';
import { renameTag } from '../../services/tags/editTags';
import { addTag } from '../../services/tags/tags';
import { confirmDiscardChanges } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';

interface TagNameSheetProps {
  kind: TagKind;
  /** The tag to rename; null adds one. */
  tag: Tag | null;
  onClose: () => void;
}

export function TagNameSheet({ kind, tag, onClose }: TagNameSheetProps): ReactElement {
  const context = useServices();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ name: createTagNameSchema(kind) })),
    defaultValues: { name: tag?.name ?? '' },
  });
  const { isDirty } = formState;

  const saveName = handleSubmit(async ({ name }) => {
    try {
      await (tag ? renameTag(context, kind, tag.id, name) : addTag(context, kind, name));
      onClose();
      showToast({ kind: 'success', message: `“${name}” saved` });
    } catch (error) {
      setError('name', { message: getUserMessage(error) });
    }
  });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscardChanges())) onClose();
  }

  return (
    <Sheet title={`${tag ? 'Rename' : 'New'} ${kind}`} onClose={requestClose} action={{ label: 'Done', onPress: () => saveName() }}>
      <ListGroup footer={tag ? 'Earlier photos show the new name too.' : undefined}>
        <FormTextField control={control} name="name" label="Name" autoFocus returnKeyType="done" onSubmitEditing={() => saveName()} />
      </ListGroup>
    </Sheet>
  );
}
