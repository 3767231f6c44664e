import { useEffect, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppMark } from '../../components/brand/AppMark';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { useRemoveLock, useSecurityLevel, useUnlock } from '../../hooks/useUnlock';
import { getUserMessage } from '../../models/errors';

interface LockScreenProps {
  promptsAtOnce: boolean;
  onUnlock: () => void;
}

export function LockScreen({ promptsAtOnce, onUnlock }: LockScreenProps): ReactElement {
  const securityLevel = useSecurityLevel();
  const {
    mutate: requestUnlock,
    data: result,
    isPending,
    error: unlockError,
  } = useUnlock(onUnlock);
  const removeLock = useRemoveLock(onUnlock);
  const error = unlockError ?? removeLock.error;

  useEffect(() => {
    if (promptsAtOnce) requestUnlock();
  }, [promptsAtOnce, requestUnlock]);

  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow items-center justify-center p-8"
      >
        <AppMark size={96} />
        <Text role="heading" variant="title1" className="mt-6 text-center">
          Sameframe is locked
        </Text>
        <Text variant="subhead" tone="secondary" className="mt-1.5 text-center">
          Patient records stay hidden until you unlock.
        </Text>
        <View className="mt-8 w-full max-w-[340px] gap-4">
          {result === 'passcode-removed' ? (
            <>
              <Banner
                variant="warning"
                title="This device has no passcode"
                message="App lock cannot work without one. Your records are safe. Set a passcode, then turn App lock on again in Settings."
              />
              <Button
                size="large"
                label="Continue without App lock"
                onPress={() => removeLock.mutate()}
              />
            </>
          ) : (
            <Button
              size="large"
              icon={securityLevel === 'biometric' ? 'faceId' : 'unlock'}
              label={securityLevel === 'passcode' ? 'Unlock with passcode' : 'Unlock'}
              isLoading={isPending}
              onPress={() => requestUnlock()}
            />
          )}
          {result === 'failed' && (
            <Banner
              variant="destructive"
              message="Sameframe could not confirm that it is you. Try again."
            />
          )}
          {error && <Banner variant="destructive" message={getUserMessage(error)} />}
        </View>
      </ScrollView>
    </Screen>
  );
}
