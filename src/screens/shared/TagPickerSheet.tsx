import { useState, type ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { SearchField } from '../../components/inputs/SearchField';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useAddTag, usePatientTags, useTags } from '../../hooks/useTags';
import type { Tag, TagKind } from '../../models/tags';
import { cleanText, normalizeText } from '../../models/text';

const RECENT_TAG_COUNT = 5;

const TEXTS = {
  location: { title: 'Location', search: 'Search or add a location', all: 'All locations' },
  procedure: { title: 'Procedure', search: 'Search or add a procedure', all: 'All procedures' },
};

interface TagPickerSheetProps {
  kind: TagKind;
  /** Whose recent choices come first. */
  patientId: string;
  selectedId?: string | null;
  /** The caller closes the sheet. */
  onSelect: (tagId: string) => void;
  onClose: () => void;
}

export function TagPickerSheet({
  kind,
  patientId,
  selectedId,
  onSelect,
  onClose,
}: TagPickerSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const tags = useTags(kind);
  const patientTags = usePatientTags(kind, patientId);
  const addTag = useAddTag();

  const query = normalizeText(searchText);
  const isOffered = (tag: Tag) => !tag.archived && normalizeText(tag.name).includes(query);
  const recentTags = patientTags.data?.filter(isOffered).slice(0, RECENT_TAG_COUNT) ?? [];
  const offeredTags = tags.data?.filter(isOffered) ?? [];
  const otherTags = offeredTags.filter((tag) => !recentTags.some(({ id }) => id === tag.id));
  const canAdd = query !== '' && !offeredTags.some((tag) => normalizeText(tag.name) === query);

  async function addAndSelectTag(): Promise<void> {
    const outcome = await addTag.run(kind, searchText);
    if (outcome.isSuccess) onSelect(outcome.result);
  }

  function renderGroup(header: string, groupTags: Tag[]): ReactElement | null {
    if (groupTags.length === 0) return null;
    return (
      <ListGroup header={header}>
        {groupTags.map((tag) => (
          <ListRow
            key={tag.id}
            title={tag.name}
            accessory="check"
            isChecked={tag.ids.some((id) => id === selectedId)}
            onPress={() => onSelect(tag.id)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <Sheet title={TEXTS[kind].title} height="full" onClose={onClose}>
      <SearchField
        label={TEXTS[kind].search}
        placeholder={TEXTS[kind].search}
        background="page"
        value={searchText}
        onChangeText={setSearchText}
      />
      {tags.isError ? (
        <ErrorState title="Could not load the list" error={tags.error} onRetry={tags.refetch} />
      ) : tags.isPending || patientTags.isPending ? (
        <ListSkeleton label="Loading" leading="none" />
      ) : (
        <>
          {renderGroup('Recent for this patient', recentTags)}
          {renderGroup(TEXTS[kind].all, otherTags)}
          {canAdd && (
            <Button
              variant="tinted"
              icon="add"
              label={`Add “${cleanText(searchText)}”`}
              onPress={addAndSelectTag}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
