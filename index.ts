import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './src/App';
import { createDevicePlatform } from './src/platform/createDevicePlatform';

const platform = createDevicePlatform();

function Root(): ReactElement {
  return createElement(App, { platform });
}

registerRootComponent(Root);
