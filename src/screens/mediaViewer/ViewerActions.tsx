import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { Toolbar, ToolbarDivider, ToolbarItem } from '../../components/buttons/Toolbar';
import { useRotatePhoto } from '../../hooks/useMediaEdits';
import { useMoveToTrash } from '../../hooks/useMoveToTrash';
import type { MediaPreview } from '../../models/records';
import { usePlatform } from '../../platform/PlatformContext';
import { useLayout } from '../../theme/useLayout';
import { ExportSheet } from '../export/ExportSheet';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface ViewerActionsProps {
  patientId: string;
  item: MediaPreview;
  /** False leaves only the icons, for a narrow bar. */
  hasLabels: boolean;
}

export function ViewerActions({ patientId, item, hasLabels }: ViewerActionsProps): ReactElement {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const { clock } = usePlatform();
  const lastTrashTimeRef = useRef(0);
  const rotatePhoto = useRotatePhoto();
  const moveToTrash = useMoveToTrash();
  const [sharedId, setSharedId] = useState<string | null>(null);
  const mediaId = item.id;
  const isPhoto = item.kind === 'photo';
  const labelPosition = hasLabels ? 'beside' : 'hidden';

  /** The next item appears under the same button, where a double tap would trash it too. */
  async function trashItem(): Promise<void> {
    const now = clock.getTime();
    if (Math.abs(now - lastTrashTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastTrashTimeRef.current = now;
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
