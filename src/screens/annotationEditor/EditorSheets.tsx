import type { ReactNode } from 'react';

import { labelTextSchema, MAX_LABEL_LENGTH } from '../../models/annotation';
import { distanceSchema, formatDistanceInput } from '../../models/distanceInput';
import { EntrySheet } from './EntrySheet';
import { LayersSheet } from './LayersSheet';
import type { Editor } from './useEditor';

export function EditorSheets({ mediaId, editor }: { mediaId: string; editor: Editor }): ReactNode {
  const {
    sheet,
    content: { calibration },
  } = editor;
  const closeSheet = () => editor.setSheet(null);
  if (!sheet) return null;
  if (sheet.kind === 'layers') return <LayersSheet editor={editor} />;
  if (sheet.kind === 'label') {
    return (
      <EntrySheet
        title={sheet.layerIndex === null ? 'Add label' : 'Edit label'}
        label="Label text"
        placeholder="Suture removed"
        footer={`Up to ${MAX_LABEL_LENGTH} characters. A label appears in exports, so leave out the patient’s name.`}
        draftKey={`label:${mediaId}:${sheet.layerIndex}`}
        schema={labelTextSchema}
        initialText={sheet.layer.text ?? ''}
        onSubmit={(text) => editor.putLayer(sheet.layerIndex, { ...sheet.layer, text })}
        onClose={closeSheet}
      />
    );
  }
  // A line that was just drawn never inherits the distance of the previous one.
  const isCurrentLine = calibration?.points === sheet.points;
  return (
    <EntrySheet
      title="Set scale"
      label="Distance in millimetres"
      placeholder="Between the two marks"
      inputMode="decimal"
      footer="Sizes are only as exact as the photo: the ruler should lie level with the skin and face the camera."
      draftKey={`distance:${mediaId}`}
      schema={distanceSchema}
      initialText={isCurrentLine ? formatDistanceInput(calibration.distanceMillimeters) : ''}
      onSubmit={(distanceMillimeters) =>
        editor.changeContent({ calibration: { points: sheet.points, distanceMillimeters } })
      }
      onClose={closeSheet}
    />
  );
}
