import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import type { IconName } from '../../components/icons/iconSymbols';
import { Menu } from '../../components/overlays/Menu';
import { Text } from '../../components/text/Text';
import { GUIDES, type FlashMode, type Guide, type MediaKind } from '../../models/media';

const GUIDE_APPEARANCES: Record<Guide, { label: string; icon: IconName }> = {
  none: { label: 'None', icon: 'guideNone' },
  grid: { label: 'Grid', icon: 'guideGrid' },
  cross: { label: 'Centre cross', icon: 'guideCross' },
  face: { label: 'Face oval', icon: 'guideFace' },
  silhouette: { label: 'Silhouette', icon: 'guideBody' },
};

const FLASH_ICONS: Record<FlashMode, IconName> = {
  off: 'flashOff',
  on: 'flashOn',
  auto: 'flashAuto',
};

const NEXT_FLASH_MODES: Record<FlashMode, FlashMode> = { off: 'on', on: 'auto', auto: 'off' };

const KIND_LABELS: Record<MediaKind, string> = { photo: 'Photo', video: 'Video' };

interface ChoiceProps<Value> {
  value: Value;
  onChange: (value: Value) => unknown;
}

export function GuideButton({ value, onChange }: ChoiceProps<Guide>): ReactElement {
  const items = GUIDES.map((guide) => ({
    ...GUIDE_APPEARANCES[guide],
    isChecked: guide === value,
    onPress: () => onChange(guide),
  }));
  const isOn = value !== 'none';
  return (
    <Menu label="Guide" items={items}>
      {(openMenu) => (
        <IconButton
          variant="glass"
          icon={isOn ? GUIDE_APPEARANCES[value].icon : 'guideGrid'}
          label={`Guide: ${GUIDE_APPEARANCES[value].label}`}
          tone={isOn ? 'active' : undefined}
          onPress={openMenu}
        />
      )}
    </Menu>
  );
}

/** A video uses the torch, which has no automatic mode. */
export function FlashButton({
  value,
  kind,
  onChange,
}: ChoiceProps<FlashMode> & { kind: MediaKind }): ReactElement {
  const getSupportedMode = (mode: FlashMode) =>
    kind === 'video' && mode === 'auto' ? 'off' : mode;
  const mode = getSupportedMode(value);
  return (
    <IconButton
      variant="glass"
      icon={FLASH_ICONS[mode]}
      label={`Flash: ${mode}`}
      tone={mode === 'off' ? undefined : 'active'}
      onPress={() => onChange(getSupportedMode(NEXT_FLASH_MODES[mode]))}
    />
  );
}

interface KindSwitchProps extends ChoiceProps<MediaKind> {
  isVertical: boolean;
  isDisabled: boolean;
}

export function KindSwitch({
  value,
  isVertical,
  isDisabled,
  onChange,
}: KindSwitchProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Mode" className={clsx(!isVertical && 'flex-row')}>
      {(['photo', 'video'] as const).map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          aria-label={KIND_LABELS[kind]}
          aria-checked={kind === value}
          haptic="selection"
          isDisabled={isDisabled}
          onPress={() => onChange(kind)}
          className="min-h-11 items-center justify-center px-2"
        >
          <Text
            variant="footnote"
            weight="semibold"
            tone={kind === value ? 'active' : 'secondary'}
            maxFontSizeMultiplier={1}
            className="uppercase tracking-wide"
          >
            {KIND_LABELS[kind]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
