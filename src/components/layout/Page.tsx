import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PressHandler } from '../buttons/usePressHandler';
import { Text } from '../text/Text';
import { FormScrollView } from './FormScrollView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

const COLUMN_CLASS_NAME = 'w-full max-w-content self-center px-4';

interface PageProps {
  title: string;
  subtitle?: string;
  onBack?: PressHandler;
  actions?: ReactNode;
  /** Pass false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A screen with a large title over one centred column. */
export function Page({
  title,
  subtitle,
  onBack,
  actions,
  isScrollable = true,
  children,
}: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const heading = (
    <View className="pb-3">
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="subhead" tone="secondary">
          {subtitle}
        </Text>
      )}
    </View>
  );

  return (
    <Screen edges={isScrollable ? ['top', 'left', 'right'] : undefined}>
      <ScreenHeader onBack={onBack} actions={actions} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {isScrollable ? (
          <FormScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}>
            <View className={`${COLUMN_CLASS_NAME} grow pb-8`}>
              {heading}
              <View className="grow gap-5">{children}</View>
            </View>
          </FormScrollView>
        ) : (
          <View className={`${COLUMN_CLASS_NAME} flex-1`}>
            {heading}
            {children}
          </View>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
