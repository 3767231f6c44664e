import type { ReactElement } from 'react';

import { Toolbar, ToolbarDivider, ToolbarItem } from '../../components/buttons/Toolbar';
import { COMPARISON_MODES, MODE_NAMES, type ComparisonMode } from '../../models/comparison';
import { useLayout } from '../../theme/useLayout';

const MODE_ICONS = { side: 'sideBySide', overlay: 'overlay', slider: 'slider' } as const;

interface CompareToolbarProps {
  mode: ComparisonMode;
  isDisabled: boolean;
  isAutoAligning: boolean;
  onChangeMode: (mode: ComparisonMode) => void;
  onAutoAlign: () => Promise<void>;
  onAlign: () => void;
}

export function CompareToolbar({
  mode,
  isDisabled,
  isAutoAligning,
  onChangeMode,
  onAutoAlign,
  onAlign,
}: CompareToolbarProps): ReactElement {
  const { isTablet } = useLayout();
  const itemProps = { isDisabled, labelPosition: isTablet ? 'beside' : 'below' } as const;
  return (
    <Toolbar label="Comparison">
      {COMPARISON_MODES.map((itemMode) => (
        <ToolbarItem
          {...itemProps}
          key={itemMode}
          icon={MODE_ICONS[itemMode]}
          label={MODE_NAMES[itemMode]}
          isSelected={itemMode === mode}
          onPress={() => onChangeMode(itemMode)}
        />
      ))}
      {isTablet && <ToolbarDivider />}
      <ToolbarItem
        {...itemProps}
        icon="autoAlign"
        label="Auto-align"
        isLoading={isAutoAligning}
        onPress={onAutoAlign}
      />
      <ToolbarItem
        {...itemProps}
        icon="align"
        label="Align"
        isDisabled={isDisabled || isAutoAligning}
        onPress={onAlign}
      />
    </Toolbar>
  );
}
