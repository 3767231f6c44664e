import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { Spinner } from '../../components/feedback/Spinner';
import { Thumbnail } from '../../components/media/Thumbnail';
import { useMediaItem } from '../../hooks/useRecords';
import type { Shot } from '../../models/capture';

const SIZE = { width: 48, height: 48 };

interface LastShotButtonProps {
  shot: Shot | undefined;
  isDisabled: boolean;
  onOpen: (mediaId: string) => Promise<void>;
}

export function LastShotButton({ shot, isDisabled, onOpen }: LastShotButtonProps): ReactElement {
  const { data: item } = useMediaItem(shot?.mediaId ?? null);
  if (!item) {
    return (
      <View className="items-center justify-center rounded-thumbnail bg-card" style={SIZE}>
        {shot?.status === 'saving' && <Spinner label="Saving" />}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`Open last ${item.kind}`}
      isDisabled={isDisabled}
      onPress={() => onOpen(item.id)}
    >
      <Thumbnail item={item} size={SIZE} />
    </Touchable>
  );
}
