import type { ReactElement } from 'react';

import { Chip } from '../../components/buttons/Chip';
import { Menu } from '../../components/overlays/Menu';
import { useTags } from '../../hooks/useTags';
import type { TagKind } from '../../models/tags';
import type { TimelineVisit } from '../../models/timeline';

const ALL_LABELS = { location: 'All locations', procedure: 'All procedures' };

interface TagFilterProps {
  kind: TagKind;
  /** The menu offers only the tags that these visits use. */
  visits: TimelineVisit[];
  selectedIds: string[] | undefined;
  onChange: (tagIds: string[] | undefined) => void;
}

export function TagFilter({ kind, visits, selectedIds, onChange }: TagFilterProps): ReactElement {
  const { data: tags = [] } = useTags(kind);
  const usedIds = new Set(visits.flatMap((visit) => visit.items.map((item) => item[`${kind}Id`])));
  const selectedTag = tags.find((tag) => selectedIds?.includes(tag.id));

  const items = [
    { label: ALL_LABELS[kind], isChecked: !selectedTag, onPress: () => onChange(undefined) },
    ...tags
      .filter((tag) => tag.ids.some((id) => usedIds.has(id)))
      .map((tag, index) => ({
        label: tag.name,
        isChecked: tag === selectedTag,
        startsGroup: index === 0,
        onPress: () => onChange(tag.ids),
      })),
  ];

  return (
    <Menu label={`Filter by ${kind}`} items={items} className="max-w-full">
      {(openMenu) => (
        <Chip
          label={selectedTag?.name ?? ALL_LABELS[kind]}
          hasChevron
          isSelected={selectedTag && true}
          onPress={openMenu}
        />
      )}
    </Menu>
  );
}
