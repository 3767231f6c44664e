import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isLightColor, REDACTION_COLOR } from '../../components/annotation/layerStyles';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Icon } from '../../components/icons/Icon';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import type { AnnotationLayer } from '../../models/annotation';
import { formatMeasurement, measureLayer } from '../../models/measurement';
import { SWATCHES, TOOL_DETAILS } from './tools';
import type { Editor } from './useEditor';

interface LayerRowProps {
  editor: Editor;
  layer: AnnotationLayer;
  layerIndex: number;
}

function LayerRow({ editor, layer, layerIndex }: LayerRowProps): ReactElement {
  const { name, icon } = TOOL_DETAILS[layer.type];
  const isRedaction = layer.type === 'redaction';
  const color = isRedaction ? REDACTION_COLOR : layer.color;
  const measurement = measureLayer(layer, editor.content.calibration);
  const title = `${layerIndex + 1}. ${isRedaction ? 'Redaction' : name}`;
  const details = [
    SWATCHES.find((swatch) => swatch.color === color)?.name,
    measurement ? formatMeasurement(measurement) : layer.text,
  ];

  return (
    <ListRow
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      accessory="none"
      leading={
        <View
          className="h-8 w-8 items-center justify-center rounded-lg"
          style={{ backgroundColor: color }}
        >
          <Icon name={icon} size={18} tone={isLightColor(color) ? 'black' : 'white'} />
        </View>
      }
      trailing={
        <IconButton
          icon="trash"
          label={`Delete ${title}`}
          variant="plain"
          tone="destructive"
          onPress={() => editor.deleteLayer(layerIndex)}
        />
      }
      onPress={() => {
        editor.selectLayer(layerIndex);
        editor.setSheet(null);
      }}
    />
  );
}

/** Selects and deletes layers without touching the photo, as a screen reader's user must. */
export function LayersSheet({ editor }: { editor: Editor }): ReactElement {
  const { layers } = editor.content;
  return (
    <Sheet title="Layers" cancelLabel="Close" onClose={() => editor.setSheet(null)}>
      {layers.length === 0 ? (
        <EmptyState
          icon="layers"
          title="No marks yet"
          message="Choose a tool and draw on the photo. The original is never changed."
        />
      ) : (
        <ListGroup separatorInset="icon" footer="Choose a mark to move or restyle it.">
          {layers.map((layer, layerIndex) => (
            <LayerRow key={layerIndex} editor={editor} layer={layer} layerIndex={layerIndex} />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
