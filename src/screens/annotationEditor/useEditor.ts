import { useState } from 'react';

import type { AnnotationContent, AnnotationLayer, Calibration } from '../../models/annotation';
import { SWATCHES, STROKE_WIDTHS, type Tool } from './tools';
import { useAnnotationDraft, type AnnotationDraft } from './useAnnotationDraft';

type LayerStyle = Pick<AnnotationLayer, 'color' | 'width'>;

type EditorSheet =
  | { kind: 'layers' }
  | { kind: 'label'; layer: AnnotationLayer; layerIndex: number | null }
  | { kind: 'distance'; points: Calibration['points'] };

export interface Editor extends AnnotationDraft {
  tool: Tool;
  /** The style of the selected layer, or else of the next one. */
  style: LayerStyle;
  selection: { layer: AnnotationLayer; layerIndex: number } | null;
  sheet: EditorSheet | null;
  selectTool: (tool: Tool) => void;
  selectLayer: (layerIndex: number | null) => void;
  changeStyle: (changes: Partial<LayerStyle>) => void;
  /** Replaces the layer at `layerIndex`, or adds one when that is null. */
  putLayer: (layerIndex: number | null, layer: AnnotationLayer) => boolean;
  deleteLayer: (layerIndex: number) => void;
  setSheet: (sheet: EditorSheet | null) => void;
}

export function useEditor(mediaId: string, savedContent: AnnotationContent): Editor {
  const draft = useAnnotationDraft(mediaId, savedContent);
  const [tool, setTool] = useState<Tool>('pen');
  const [nextStyle, setNextStyle] = useState<LayerStyle>({
    color: SWATCHES[0].color,
    width: STROKE_WIDTHS[1].width,
  });
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const { layers } = draft.content;
  const selection =
    layers
      .map((layer, layerIndex) => ({ layer, layerIndex }))
      .find(({ layerIndex }) => layerIndex === selectedIndex) ?? null;

  function putLayer(layerIndex: number | null, layer: AnnotationLayer): boolean {
    return draft.changeContent({
      layers:
        layerIndex === null
          ? [...layers, layer]
          : layers.map((other, index) => (index === layerIndex ? layer : other)),
    });
  }

  function changeStyle(changes: Partial<LayerStyle>): void {
    setNextStyle({ ...nextStyle, ...changes });
    if (!selection) return;
    const layer = { ...selection.layer, ...changes };
    if (layer.color !== selection.layer.color || layer.width !== selection.layer.width)
      putLayer(selection.layerIndex, layer);
  }

  return {
    ...draft,
    tool,
    style: selection?.layer ?? nextStyle,
    selection,
    sheet,
    changeStyle,
    putLayer,
    setSheet,
    selectTool(nextTool) {
      setTool(nextTool);
      setSelectedIndex(null);
    },
    selectLayer(layerIndex) {
      setTool('select');
      setSelectedIndex(layerIndex);
    },
    // These three can shift the indexes of layers, so each ends the selection.
    deleteLayer(layerIndex) {
      setSelectedIndex(null);
      draft.changeContent({ layers: layers.filter((_, index) => index !== layerIndex) });
    },
    undoEdit() {
      setSelectedIndex(null);
      draft.undoEdit();
    },
    redoEdit() {
      setSelectedIndex(null);
      draft.redoEdit();
    },
  };
}
