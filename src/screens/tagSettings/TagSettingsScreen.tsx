import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { SearchField } from '../../components/inputs/SearchField';
import { Page } from '../../components/layout/Page';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Menu, type MenuItem } from '../../components/overlays/Menu';
import { useAction } from '../../hooks/useAction';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useTags } from '../../hooks/useTags';
import type { Tag } from '../../models/tags';
import { normalizeText } from '../../models/text';
import { moveTag, setTagArchived } from '../../services/tags/editTags';
import { TagNameSheet } from './TagNameSheet';

export function TagSettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { kind } = useRouteParams('TagSettings');
  const tags = useTags(kind);
  const move = useAction('Could not change the order', moveTag);
  const archive = useAction('Could not change the list', setTagArchived);
  const isSecondTap = useDoubleTapGuard();
  const [searchText, setSearchText] = useState('');
  const [editor, setEditor] = useState<{ tag: Tag | null } | null>(null);

  const isMatch = (tag: Tag) => normalizeText(tag.name).includes(normalizeText(searchText));
  const activeTags = tags.data?.filter((tag) => !tag.archived) ?? [];
  const matchingTags = activeTags.filter(isMatch);
  const archivedTags = tags.data?.filter((tag) => tag.archived && isMatch(tag)) ?? [];
  const addAction = {
    label: `Add ${kind}`,
    icon: 'add',
    onPress: () => setEditor({ tag: null }),
  } as const;

  function listMenuItems(tag: Tag): MenuItem[] {
    const index = activeTags.indexOf(tag);
    function createMoveItem(label: string, icon: MenuItem['icon'], targetIndex: number): MenuItem {
      const target = activeTags[targetIndex] ?? tag;
      return {
        label,
        icon,
        isDisabled: target === tag,
        onPress: () => move.run(kind, tag.id, target.id),
      };
    }
    return [
      { label: 'Rename', icon: 'edit', onPress: () => setEditor({ tag }) },
      { ...createMoveItem('Move to top', 'chevronUp', 0), startsGroup: true },
      createMoveItem('Move up', 'moveUp', index - 1),
      createMoveItem('Move down', 'moveDown', index + 1),
      {
        label: 'Archive',
        icon: 'archive',
        startsGroup: true,
        onPress: () => archive.run(kind, tag.id, true),
      },
    ];
  }

  return (
    <Page
      title={kind === 'location' ? 'Locations' : 'Procedures'}
      onBack={navigation.goBack}
      actions={<IconButton variant="filled" {...addAction} />}
    >
      <SearchField
        label={`Search ${kind}s`}
        placeholder="Search"
        background="page"
        value={searchText}
        onChangeText={setSearchText}
      />
      {tags.isPending && <ListSkeleton label={`Loading ${kind}s`} leading="none" />}
      {tags.isError && (
        <ErrorState title="Could not load the list" error={tags.error} onRetry={tags.refetch} />
      )}
      {tags.isSuccess && matchingTags.length + archivedTags.length === 0 && (
        <EmptyState
          icon="search"
          title="No matches"
          message={`No ${kind} has that name yet.`}
          action={addAction}
        />
      )}
      {matchingTags.length > 0 && (
        <ListGroup>
          {matchingTags.map((tag) => (
            <ListRow
              key={tag.id}
              title={tag.name}
              accessory="none"
              aria-label={`Rename ${tag.name}`}
              onPress={() => setEditor({ tag })}
              trailing={
                <Menu label={tag.name} items={listMenuItems(tag)}>
                  {(openMenu) => (
                    <IconButton
                      icon="more"
                      variant="plain"
                      tone="secondary"
                      label={`Actions for ${tag.name}`}
                      onPress={openMenu}
                    />
                  )}
                </Menu>
              }
            />
          ))}
        </ListGroup>
      )}
      {archivedTags.length > 0 && (
        <ListGroup
          header="Archived"
          footer="Hidden when you tag a new photo, and still shown on earlier ones."
        >
          {archivedTags.map((tag) => (
            <ListRow
              key={tag.id}
              title={tag.name}
              tone="secondary"
              trailing={
                <Button
                  size="small"
                  variant="tinted"
                  label="Unarchive"
                  aria-label={`Unarchive ${tag.name}`}
                  onPress={() => !isSecondTap() && archive.run(kind, tag.id, false)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      {editor && <TagNameSheet kind={kind} tag={editor.tag} onClose={() => setEditor(null)} />}
    </Page>
  );
}
