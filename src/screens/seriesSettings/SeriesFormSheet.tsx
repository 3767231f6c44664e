import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { FormTextField } from '../../components/inputs/FormTextField';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import {
  createSeriesSchema,
  MAX_VIEW_COUNT,
  type Series,
  type SeriesFields,
} from '../../models/series';
import { deleteSeries, saveSeries } from '../../services/series/series';
import { confirmAction } from '../../stores/dialogStore';
import { ViewFieldRow } from './ViewFieldRow';

interface SeriesFormSheetProps {
  /** Omit it to add a series. */
  series?: Series;
  customSeries: Series[];
  onClose: () => void;
}

export function SeriesFormSheet({
  series,
  customSeries,
  onClose,
}: SeriesFormSheetProps): ReactElement {
  const save = useAction('Could not save the series', saveSeries);
  const deletion = useAction('Could not delete the series', deleteSeries);
  const { form, closeForm, cancelForm } = useDraftForm<SeriesFields, SeriesFields>({
    draftKey: `series:${series?.id ?? 'new'}`,
    schema: createSeriesSchema(customSeries, series?.id),
    initialValues: {
      name: series?.name ?? '',
      views: (series?.viewNames ?? ['']).map((name) => ({ name })),
    },
    onClose,
  });
  const views = useFieldArray({ control: form.control, name: 'views' });

  const submitForm = form.handleSubmit(async (fields) => {
    if ((await save.run(fields, series?.id)).isSuccess) closeForm();
  });

  async function confirmDeletion({ id, name }: Series): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${name}”?`,
      message: 'Photos taken with this series are kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await deletion.run(id)).isSuccess) closeForm();
  }

  return (
    <Sheet
      title={series ? 'Edit series' : 'New series'}
      action={{ label: 'Save', onPress: submitForm }}
      onClose={cancelForm}
    >
      <ListGroup>
        <FormTextField control={form.control} name="name" label="Name" placeholder="Required" />
      </ListGroup>
      <ListGroup
        header="Views"
        footer="A view named like a built-in one, such as Frontal or Close-up, gets its outline and hint."
      >
        {views.fields.map((field, index) => (
          <ViewFieldRow
            key={field.id}
            control={form.control}
            index={index}
            viewCount={views.fields.length}
            onMove={(targetIndex) => views.move(index, targetIndex)}
            onRemove={() => views.remove(index)}
          />
        ))}
        {views.fields.length < MAX_VIEW_COUNT && (
          <ListRow title="Add view" tone="action" onPress={() => views.append({ name: '' })} />
        )}
      </ListGroup>
      {series && (
        <ListGroup>
          <ListRow
            title="Delete series"
            tone="destructive"
            onPress={() => confirmDeletion(series)}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
