import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useTags } from '../../hooks/useTags';
import { TRASH_RETENTION_DAYS } from '../../models/retention';
import type { TagKind } from '../../models/tags';

function useActiveTagCount(kind: TagKind): string | undefined {
  return useTags(kind)
    .data?.filter((tag) => !tag.archived)
    .length.toString();
}

export function LibraryGroup(): ReactElement {
  const navigation = useNavigation();
  const locationCount = useActiveTagCount('location');
  const procedureCount = useActiveTagCount('procedure');

  return (
    <ListGroup header="Library">
      <ListRow
        icon="location"
        iconColor="teal"
        title="Locations"
        value={locationCount}
        onPress={() => navigation.navigate('TagSettings', { kind: 'location' })}
      />
      <ListRow
        icon="procedure"
        iconColor="green"
        title="Procedures"
        value={procedureCount}
        onPress={() => navigation.navigate('TagSettings', { kind: 'procedure' })}
      />
      <ListRow
        icon="series"
        iconColor="indigo"
        title="Series"
        onPress={() => navigation.navigate('SeriesSettings')}
      />
      <ListRow
        icon="clinic"
        iconColor="orange"
        title="Clinic and consent"
        onPress={() => navigation.navigate('ClinicSettings')}
      />
      <ListRow
        icon="trash"
        iconColor="gray"
        title="Trash"
        value={`Kept ${TRASH_RETENTION_DAYS} days`}
        onPress={() => navigation.navigate('Trash')}
      />
    </ListGroup>
  );
}
