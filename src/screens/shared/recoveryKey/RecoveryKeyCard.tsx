import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { Text } from '../../../components/text/Text';
import { usePrintRecoveryKey } from '../../../hooks/useRecoveryKey';
import { getRecoveryKeyLines } from '../../../models/recoveryKey';

const MONOSPACE_STYLE = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  lineHeight: 34,
  letterSpacing: 0,
};

/** The key, selectable for a password manager, with a Print button. */
export function RecoveryKeyCard({ recoveryKey }: { recoveryKey: string }): ReactElement {
  const printKey = usePrintRecoveryKey();
  return (
    <View className="items-center gap-4 rounded-card bg-card px-3 py-5">
      <Text selectable testID="recovery-key" variant="title3" style={MONOSPACE_STYLE}>
        {getRecoveryKeyLines(recoveryKey).join('\n')}
      </Text>
      <Button variant="tinted" icon="print" label="Print" onPress={printKey.run} />
    </View>
  );
}
