import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Menu } from '../../components/overlays/Menu';
import { useTagNames } from '../../hooks/useTags';
import { SIDES, type ComparedPhoto, type Pair } from '../../models/comparison';
import { useLayout } from '../../theme/useLayout';

interface CompareHeaderProps {
  patientName: string | undefined;
  /** Undefined disables the actions. */
  photos: Pair<ComparedPhoto> | undefined;
  showsAnnotations: boolean;
  onToggleAnnotations: () => void;
  onPresent: () => void;
  onExport: () => void;
  onSave: () => Promise<void>;
}

export function CompareHeader({
  patientName,
  photos,
  showsAnnotations,
  onToggleAnnotations,
  onPresent,
  onExport,
  onSave,
}: CompareHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const locationNames = useTagNames('location');
  const procedureNames = useTagNames('procedure');
  const isDisabled = !photos;
  const items = photos ? SIDES.map((side) => photos[side]) : [];
  const tagNames = new Set([
    ...items.map((item) => locationNames.get(item.locationId)),
    ...items.map((item) => procedureNames.get(item.procedureId)),
  ]);
  const hasAnnotations = items.some((item) =>
    item.annotation?.layers.some((layer) => layer.type !== 'redaction'),
  );

  const tabletActions = (
    <>
      {hasAnnotations && (
        <IconButton
          icon="pen"
          label="Show annotations"
          isActive={showsAnnotations}
          onPress={onToggleAnnotations}
        />
      )}
      <IconButton icon="present" label="Present" isDisabled={isDisabled} onPress={onPresent} />
      <Button
        variant="card"
        icon="share"
        label="Export"
        isDisabled={isDisabled}
        onPress={onExport}
      />
      <Button label="Save comparison" isDisabled={isDisabled} onPress={onSave} />
    </>
  );
  const phoneActions = (
    <>
      <Menu
        label="More"
        items={[
          { label: 'Export', icon: 'share', onPress: onExport },
          { label: 'Present', icon: 'present', onPress: onPresent },
          ...(hasAnnotations
            ? [
                {
                  label: 'Show annotations',
                  isChecked: showsAnnotations,
                  startsGroup: true,
                  onPress: onToggleAnnotations,
                },
              ]
            : []),
        ]}
      >
        {(openMenu) => (
          <IconButton icon="more" label="More" isDisabled={isDisabled} onPress={openMenu} />
        )}
      </Menu>
      <Button label="Save" aria-label="Save comparison" isDisabled={isDisabled} onPress={onSave} />
    </>
  );

  return (
    <ScreenHeader
      title={patientName}
      subtitle={[...tagNames].filter(Boolean).join(' · ')}
      onBack={navigation.goBack}
      actions={isTablet ? tabletActions : phoneActions}
    />
  );
}
