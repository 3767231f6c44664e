import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { Suspense } from 'react';
import { Platform, View } from 'react-native';

import { App } from '../src/App';
import { createBrowserEnvironment } from './browser/createBrowserEnvironment';
import { createDevControls } from './controls';
import { createPhoneEnvironment } from './createPhoneEnvironment';
import { DevPanel } from './panel/DevPanel';

const isBrowser = Platform.OS === 'web';

async function createRootElement(): Promise<ReactElement> {
  const environment = isBrowser ? await createBrowserEnvironment() : createPhoneEnvironment();
  const controls = createDevControls(environment);
  if (environment.browser) {
    const browserControls = environment.browser.controls;
    window.sameframeDev = {
      ...controls,
      ...browserControls,
      // Without a transaction of its own, the statement could join one that the app has open.
      executeQuery: (sql, parameters) =>
        controls
          .getContext()
          .database.runTransaction(() => browserControls.executeQuery(sql, parameters)),
    };
  }
  return (
    <View className="flex-1">
      <App platform={environment.platform} onReady={controls.setContext} />
      <DevPanel environment={environment} controls={controls} />
    </View>
  );
}

if (isBrowser && location.pathname === '/oauth') {
  // The sign-in window only reports its result. The app's window holds the database.
  maybeCompleteAuthSession();
} else {
  const rootElement = createRootElement();
  registerRootComponent(() => <Suspense>{rootElement}</Suspense>);
}
