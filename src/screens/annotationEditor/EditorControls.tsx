import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Toolbar, ToolbarDivider, ToolbarItem } from '../../components/buttons/Toolbar';
import { Text } from '../../components/text/Text';
import { LAYER_TYPES } from '../../models/annotation';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { ColorBar, WidthBar } from './StyleBars';
import { getToolHint, TOOL_DETAILS } from './tools';
import type { Editor } from './useEditor';

const TOOLS = ['select', ...LAYER_TYPES] as const;

/** The window width from which the three option bars share a row. */
const WIDE_LAYOUT_WIDTH = 740;

/** Acts on the selected layer, or else leads to the calibration. Every variant has one width. */
function ActionBar({ editor }: { editor: Editor }): ReactElement {
  const { selection, content } = editor;
  if (!selection) {
    return (
      <Toolbar label="Measurement">
        <ToolbarItem
          icon={content.calibration ? 'checkCircle' : 'calibrate'}
          className="min-w-[136px]"
          label={content.calibration ? 'Scale' : 'Set scale'}
          tone={content.calibration ? 'capture' : 'label'}
          onPress={() => editor.selectTool('calibrate')}
        />
      </Toolbar>
    );
  }
  const isText = selection.layer.type === 'text';
  return (
    <Toolbar label="Selected mark">
      {isText && (
        <ToolbarItem
          icon="edit"
          label="Edit text"
          className="w-[68px]"
          labelPosition="hidden"
          onPress={() => editor.setSheet({ kind: 'label', ...selection })}
        />
      )}
      <ToolbarItem
        icon="trash"
        label="Delete"
        className={isText ? 'w-[68px]' : 'min-w-[136px]'}
        labelPosition={isText ? 'hidden' : 'beside'}
        tone="destructive"
        onPress={() => editor.deleteLayer(selection.layerIndex)}
      />
    </Toolbar>
  );
}

function CalibrationBar({ editor }: { editor: Editor }): ReactNode {
  const { calibration } = editor.content;
  return (
    <Toolbar label="Scale">
      {calibration ? (
        <>
          <ToolbarItem
            icon="edit"
            label="Change distance"
            onPress={() => editor.setSheet({ kind: 'distance', points: calibration.points })}
          />
          <ToolbarDivider />
          <ToolbarItem
            icon="trash"
            label="Remove"
            aria-label="Remove scale"
            tone="destructive"
            onPress={() => editor.changeContent({ calibration: null })}
          />
        </>
      ) : (
        <ToolbarItem icon="close" label="Not now" onPress={() => editor.selectTool('ruler')} />
      )}
    </Toolbar>
  );
}

/** Its height is the same for every tool, so that the photo never moves under the finger. */
export function EditorControls({ editor }: { editor: Editor }): ReactElement {
  const isWide = useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
  const { tool, selection, content } = editor;
  const isStyleFixed = (selection?.layer.type ?? tool) === 'redaction';

  return (
    <View className="gap-2 px-2 pb-3">
      <View className={clsx('justify-end px-4', isWide ? 'h-7' : 'h-[54px]')}>
        <Text
          aria-live="polite"
          variant="footnote"
          tone={tool === 'calibrate' ? 'capture' : 'secondary'}
          numberOfLines={isWide ? 1 : 2}
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          className="text-center"
        >
          {getToolHint(tool, content.calibration)}
        </Text>
      </View>
      <View
        className={clsx('items-center justify-center gap-2', isWide ? 'flex-row' : 'min-h-[108px]')}
      >
        {tool === 'calibrate' ? (
          <CalibrationBar editor={editor} />
        ) : (
          <>
            <ColorBar editor={editor} isDisabled={isStyleFixed} />
            <View className="flex-row gap-2">
              <WidthBar editor={editor} isDisabled={isStyleFixed} />
              <ActionBar editor={editor} />
            </View>
          </>
        )}
      </View>
      <Toolbar label="Tools">
        {TOOLS.map((candidate) => (
          <ToolbarItem
            key={candidate}
            icon={TOOL_DETAILS[candidate].icon}
            label={TOOL_DETAILS[candidate].name}
            labelPosition={isWide ? 'below' : 'hidden'}
            isSelected={candidate === tool}
            selectedTone="active"
            className={clsx(isWide && 'w-[84px]')}
            onPress={() => editor.selectTool(candidate)}
          />
        ))}
      </Toolbar>
    </View>
  );
}
