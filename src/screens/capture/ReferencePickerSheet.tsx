import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { EmptyState } from '../../components/feedback/EmptyState';
import { CheckboxMark } from '../../components/inputs/CheckboxMark';
import { CardGrid } from '../../components/lists/CardGrid';
import { Thumbnail } from '../../components/media/Thumbnail';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/text/Text';
import { useTagNames } from '../../hooks/useTags';
import { formatViewTitle } from '../../models/comparisonPairs';
import { formatDate, getCaptureDate } from '../../models/dates';
import type { MediaPreview } from '../../models/records';

const MIN_CARD_WIDTH = 150;

interface ReferencePickerSheetProps {
  /** Oldest first. */
  photos: MediaPreview[];
  /** The photos of this location come first. */
  locationId: string | undefined;
  selectedId: string | null;
  onSelect: (mediaId: string | null) => void;
  onClose: () => void;
}

export function ReferencePickerSheet({
  photos,
  locationId,
  selectedId,
  onSelect,
  onClose,
}: ReferencePickerSheetProps): ReactElement {
  const locationNames = useTagNames('location');
  const locationName = locationId && locationNames.get(locationId);
  const isSameLocation = (photo: MediaPreview) =>
    locationNames.get(photo.locationId) === locationName;

  function renderCard(photo: MediaPreview, width: number): ReactElement {
    const date = formatDate(getCaptureDate(photo));
    const title = formatViewTitle(photo, locationNames);
    const isSelected = photo.id === selectedId;
    return (
      <Touchable
        aria-label={`${date}, ${title}`}
        isSelected={isSelected}
        haptic="selection"
        onPress={() => onSelect(photo.id)}
        style={{ width }}
      >
        <Thumbnail item={photo} size={{ width, height: width * 0.75 }}>
          {isSelected && (
            <View className="absolute bottom-1.5 right-1.5">
              <CheckboxMark isChecked variant="photo" />
            </View>
          )}
        </Thumbnail>
        <Text variant="footnote" weight="semibold" className="mt-1.5">
          {date}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {title}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet
      title="Reference"
      isScrollable={photos.length === 0}
      action={selectedId ? { label: 'Remove', onPress: () => onSelect(null) } : undefined}
      onClose={onClose}
    >
      {photos.length === 0 ? (
        <EmptyState
          icon="layers"
          title="No earlier photos"
          message="Once this patient has a photo, you can lay it over the camera and take the same view again."
          action={{ label: 'Back to the camera', onPress: onClose }}
        />
      ) : (
        <CardGrid
          items={[
            ...photos.filter(isSameLocation),
            ...photos.filter((photo) => !isSameLocation(photo)),
          ]}
          minCardWidth={MIN_CARD_WIDTH}
          renderCard={renderCard}
          header={
            <Text variant="footnote" tone="secondary" className="px-6 pb-3 text-center">
              Choose a photo to lay over the camera, then line up the patient with it.
            </Text>
          }
        />
      )}
    </Sheet>
  );
}
