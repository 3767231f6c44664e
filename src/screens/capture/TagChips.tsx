import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/buttons/Chip';
import { useTagNames } from '../../hooks/useTags';
import type { CaptureTags } from '../../models/capture';
import type { TagKind } from '../../models/tags';

interface TagChipsProps {
  tags: CaptureTags | null;
  isDisabled: boolean;
  onPress: (sheet: TagKind | 'tags') => void;
}

export function TagChips({ tags, isDisabled, onPress }: TagChipsProps): ReactElement {
  const names = { location: useTagNames('location'), procedure: useTagNames('procedure') };
  if (!tags) {
    return (
      <Chip
        variant="glass"
        icon="tag"
        iconTone="active"
        label="Choose location and procedure"
        onPress={() => onPress('tags')}
      />
    );
  }
  return (
    <View className="max-w-full flex-row gap-2.5">
      {(['location', 'procedure'] as const).map((kind) => {
        const name = names[kind].get(tags[`${kind}Id`]) ?? '';
        return (
          <Chip
            key={kind}
            variant="glass"
            icon={kind}
            label={name}
            aria-label={`${name}, change ${kind}`}
            isDisabled={isDisabled}
            onPress={() => onPress(kind)}
          />
        );
      })}
    </View>
  );
}
