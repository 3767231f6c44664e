import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { IntroHeader } from '../../components/layout/IntroHeader';
import { Page } from '../../components/layout/Page';
import { useRevealRecoveryKey } from '../../hooks/useRecoveryKey';
import { useServices } from '../../hooks/useServices';
import { RecoveryKeyCard } from '../shared/recoveryKey/RecoveryKeyCard';

export function RecoveryKeyScreen(): ReactElement {
  const navigation = useNavigation();
  const { lifecycle } = useServices().platform;
  const revealKey = useRevealRecoveryKey();
  const [recoveryKey, setRecoveryKey] = useState<string | null>(null);
  const [isRefused, setIsRefused] = useState(false);

  useEffect(
    () =>
      lifecycle.subscribeToState((state) => {
        if (state === 'background' && !lifecycle.isSystemPromptOpen()) setRecoveryKey(null);
      }),
    [lifecycle],
  );

  async function showKey(): Promise<void> {
    const outcome = await revealKey.run();
    if (!outcome.isSuccess) return;
    setRecoveryKey(outcome.result);
    setIsRefused(outcome.result === null);
  }

  return (
    <Page title="Recovery key" onBack={navigation.goBack}>
      <IntroHeader
        icon="key"
        title="The key to your records"
        message="You need it to sync another device or restore a backup. Nobody can reset it for you."
      />
      {recoveryKey ? (
        <>
          <RecoveryKeyCard recoveryKey={recoveryKey} />
          <Banner
            variant="warning"
            message="With this key and your sign-in or a backup file, anyone can read your records. Keep it locked away."
          />
        </>
      ) : (
        <>
          {isRefused && (
            <Banner
              variant="destructive"
              message="The key stays hidden until you confirm that it is you. Try again."
            />
          )}
          <Button
            size="large"
            icon="eye"
            label="Show recovery key"
            className="self-center"
            onPress={showKey}
          />
        </>
      )}
    </Page>
  );
}
