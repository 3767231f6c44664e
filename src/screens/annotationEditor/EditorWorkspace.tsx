import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useMeasuredSize } from '../../components/media/useMeasuredSize';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useSaveAnnotation } from '../../hooks/useAnnotation';
import { usePatient } from '../../hooks/useRecords';
import type { AnnotationContent } from '../../models/annotation';
import { formatCaptureTime } from '../../models/dates';
import type { MediaItem } from '../../models/records';
import { confirmDiscardChanges } from '../../stores/dialogStore';
import { playHaptic } from '../../theme/haptics';
import { useLayout } from '../../theme/useLayout';
import { DownloadStatus } from '../shared/DownloadStatus';
import { EditorCanvas } from './EditorCanvas';
import { EditorControls } from './EditorControls';
import { EditorSheets } from './EditorSheets';
import { useEditor } from './useEditor';

interface EditorWorkspaceProps {
  item: MediaItem;
  savedContent: AnnotationContent;
}

export function EditorWorkspace({ item, savedContent }: EditorWorkspaceProps): ReactElement {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const { data: patient } = usePatient(item.patientId);
  const editor = useEditor(item.id, savedContent);
  const saveAnnotation = useSaveAnnotation();
  const [canvasSize, handleLayout] = useMeasuredSize();

  function closeEditor(): void {
    editor.clearDraft();
    // A second tap during the transition must not also close the screen beneath.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function cancelEditing(): Promise<void> {
    if (!editor.isDirty || (await confirmDiscardChanges())) closeEditor();
  }

  async function finishEditing(): Promise<void> {
    if (editor.isDirty) {
      if (!(await saveAnnotation.run(item.id, editor.content)).isSuccess) return;
      playHaptic('success');
    }
    closeEditor();
  }

  useAndroidBack(true, () => void cancelEditing());

  return (
    <>
      <ScreenHeader
        variant="glass"
        backIcon="close"
        onBack={cancelEditing}
        {...(isTablet && { title: patient?.displayName, subtitle: formatCaptureTime(item) })}
        actions={
          <>
            <IconButton
              variant="glass"
              icon="undo"
              label="Undo"
              isDisabled={!editor.isDirty}
              onPress={editor.undoEdit}
            />
            <IconButton
              variant="glass"
              icon="redo"
              label="Redo"
              isDisabled={!editor.canRedo}
              onPress={editor.redoEdit}
            />
            <IconButton
              variant="glass"
              icon="layers"
              label="Layers"
              onPress={() => editor.setSheet({ kind: 'layers' })}
            />
            <Button label="Done" onPress={finishEditing} />
          </>
        }
      />
      <View className="flex-1" onLayout={handleLayout}>
        {canvasSize && canvasSize.height > 0 && (
          <EditorCanvas item={item} editor={editor} containerSize={canvasSize} />
        )}
        <View className="absolute top-2 self-center">
          <DownloadStatus item={item} />
        </View>
      </View>
      <EditorControls editor={editor} />
      <EditorSheets mediaId={item.id} editor={editor} />
    </>
  );
}
