import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/lists/ListRow';

export function RecoveryKeyRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="key"
      iconColor="orange"
      title="Recovery key"
      onPress={() => navigation.navigate('RecoveryKey')}
    />
  );
}
