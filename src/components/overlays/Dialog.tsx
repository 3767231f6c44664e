import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { resolveDialog, type DialogRequest } from '../../stores/dialogStore';
import { SHADOWS } from '../../theme/tokens';
import { Button } from '../buttons/Button';
import { Text } from '../text/Text';
import { Appear } from './Appear';
import { Backdrop } from './Backdrop';
import { Portal } from './Portal';

/** Memoized: the host renders on every portal update, and a new render here is such an update. */
export const Dialog = memo(function Dialog({ request }: { request: DialogRequest }): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = request;

  function cancelDialog(): void {
    resolveDialog(request, false);
  }

  return (
    <Portal onClose={cancelDialog}>
      <View className="flex-1 items-center justify-center p-8">
        <Backdrop />
        <Appear startOffset={12} style={styles.frame}>
          <View
            role="alertdialog"
            aria-modal
            aria-label={title}
            className="shrink gap-5 rounded-sheet bg-card p-5"
            style={SHADOWS.overlay}
          >
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-1.5 pt-1">
              <Text role="heading" variant="title3" className="text-center">
                {title}
              </Text>
              {!!message && (
                <Text variant="subhead" tone="secondary" className="text-center">
                  {message}
                </Text>
              )}
            </ScrollView>
            <View className="gap-2">
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'filled'}
                onPress={() => resolveDialog(request, true)}
              />
              {!!cancelLabel && (
                <Button label={cancelLabel} variant="gray" tone="label" onPress={cancelDialog} />
              )}
            </View>
          </View>
        </Appear>
      </View>
    </Portal>
  );
});

const styles = StyleSheet.create({ frame: { width: '100%', maxWidth: 320, flexShrink: 1 } });
