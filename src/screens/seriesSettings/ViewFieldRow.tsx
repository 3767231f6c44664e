import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { FieldError } from '../../components/inputs/FieldError';
import { TextInput } from '../../components/inputs/TextInput';
import { Text } from '../../components/text/Text';
import type { SeriesFields } from '../../models/series';

interface ViewFieldRowProps {
  control: Control<SeriesFields>;
  index: number;
  viewCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function ViewFieldRow({
  control,
  index,
  viewCount,
  onMove,
  onRemove,
}: ViewFieldRowProps): ReactElement {
  const position = index + 1;
  return (
    <Controller
      control={control}
      name={`views.${index}.name`}
      render={({ field, fieldState }) => (
        <View className="pl-4 pr-1">
          <View className="flex-row items-center">
            <Text aria-hidden tone="secondary" className="min-w-7">
              {position}
            </Text>
            <TextInput
              ref={field.ref}
              aria-label={`View ${position}`}
              aria-invalid={fieldState.invalid}
              placeholder="Name of the view"
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              className="min-h-[50px] min-w-0 flex-1"
            />
            <IconButton
              icon="moveUp"
              label={`Move view ${position} up`}
              variant="plain"
              isDisabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon="moveDown"
              label={`Move view ${position} down`}
              variant="plain"
              isDisabled={position === viewCount}
              onPress={() => onMove(index + 1)}
            />
            <IconButton
              icon="trash"
              label={`Remove view ${position}`}
              variant="plain"
              tone="destructive"
              isDisabled={viewCount === 1}
              onPress={onRemove}
            />
          </View>
          <FieldError message={fieldState.error?.message} />
        </View>
      )}
    />
  );
}
