import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { Toolbar, ToolbarDivider, ToolbarItem } from '../../components/buttons/Toolbar';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useRotatePhoto } from '../../hooks/useMediaEdits';
import { useMoveToTrash } from '../../hooks/useMoveToTrash';
import type { MediaPreview } from '../../models/records';
import { useLayout } from '../../theme/useLayout';
import { ExportSheet } from '../export/ExportSheet';

interface ViewerActionsProps {
  patientId: string;
  item: MediaPreview;
  /** False leaves only the icons, for a narrow bar. */
  hasLabels: boolean;
}

export function ViewerActions({ patientId, item, hasLabels }: ViewerActionsProps): ReactElement {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const isSecondTap = useDoubleTapGuard();
  const rotatePhoto = useRotatePhoto();
  const moveToTrash = useMoveToTrash();
  const [sharedId, setSharedId] = useState<string | null>(null);
  const mediaId = item.id;
  const isPhoto = item.kind === 'photo';
  const labelPosition = hasLabels ? 'beside' : 'hidden';

  async function trashItem(): Promise<void> {
    if (isSecondTap()) return;
    await moveToTrash.run([{ type: 'mediaItem', id: mediaId }], isPhoto ? 'Photo' : 'Video');
  }

  return (
    <View
      className={clsx(
        'flex-row items-center justify-between gap-3 pt-3',
        isTablet ? 'pb-[18px]' : 'px-4 pb-3',
      )}
    >
      <IconButton icon="share" label="Share" variant="glass" onPress={() => setSharedId(mediaId)} />
      {isPhoto && (
        <Toolbar label="Photo actions">
          <ToolbarItem
            icon="edit"
            label="Annotate"
            labelPosition={labelPosition}
            onPress={() => navigation.navigate('AnnotationEditor', { mediaId })}
          />
          <ToolbarItem
            icon="compare"
            label="Compare with…"
            labelPosition={labelPosition}
            onPress={() => navigation.navigate('Compare', { patientId, mediaAId: mediaId })}
          />
          <ToolbarDivider />
          <ToolbarItem
            icon="rotate"
            label="Rotate"
            labelPosition="hidden"
            onPress={() => rotatePhoto.run(mediaId)}
          />
          <ToolbarItem
            icon="present"
            label="Present"
            labelPosition="hidden"
            onPress={() =>
              navigation.navigate('Presentation', {
                content: { kind: 'photos', mediaIds: [mediaId] },
              })
            }
          />
        </Toolbar>
      )}
      <IconButton icon="trash" label="Move to trash" variant="glass" onPress={trashItem} />
      {sharedId && (
        <ExportSheet
          patientId={patientId}
          subject={{ kind: 'media', mediaId: sharedId }}
          onClose={() => setSharedId(null)}
        />
      )}
    </View>
  );
}
