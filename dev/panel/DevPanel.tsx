import type { ReactNode } from 'react';
import { Pressable, ScrollView, useColorScheme, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { IconButton } from '../../src/components/buttons/IconButton';
import { Text } from '../../src/components/text/Text';
import { ThemeScope } from '../../src/theme/ThemeProvider';
import type { DevControls } from '../controls';
import type { DevEnvironment } from '../environment';
import { LibrarySection, ServerSection, StoreSection } from './DataSections';
import { setPanelOpen, usePanelStore } from './panelStore';
import { SimulationSections } from './SimulationSections';

interface DevPanelProps {
  environment: DevEnvironment;
  controls: DevControls;
}

/** The tab is narrower than the app's 16 pt margin, so it covers no control. */
function PanelTab(): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label="Open dev panel"
      onPress={() => setPanelOpen(true)}
      className="absolute left-0 top-[60%] h-14 w-[15px] items-center justify-center rounded-r-lg bg-neutral-600 active:bg-neutral-500"
    >
      <Text
        variant="caption"
        tone="white"
        weight="semibold"
        className="w-14 -rotate-90 text-center"
      >
        DEV
      </Text>
    </Pressable>
  );
}

export function DevPanel({ environment, controls }: DevPanelProps): ReactNode {
  const { isOpen, isHidden } = usePanelStore();
  const palette = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { platform, billing, syncUrl, browser } = environment;
  const { top = 0, bottom = 0 } = initialWindowMetrics?.insets ?? {};

  if (isHidden) {
    return null;
  }
  if (!isOpen) {
    return <PanelTab />;
  }
  return (
    <ThemeScope palette={palette} className="absolute inset-0 flex-row">
      <View
        role="dialog"
        aria-label="Dev panel"
        className="w-[400px] max-w-[92%] bg-page"
        style={{ paddingTop: top, paddingBottom: bottom }}
      >
        <View className="flex-row items-center justify-between px-4 py-3">
          <Text variant="title2" role="heading">
            Dev panel
          </Text>
          <IconButton icon="close" label="Close dev panel" onPress={() => setPanelOpen(false)} />
        </View>
        <ScrollView contentContainerClassName="gap-5 px-4 pb-6">
          <LibrarySection controls={controls} />
          <StoreSection controls={controls} billing={billing} />
          <ServerSection controls={controls} syncUrl={syncUrl} />
          {browser && <SimulationSections {...browser} clock={platform.clock} />}
        </ScrollView>
      </View>
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="flex-1 bg-scrim"
        onPress={() => setPanelOpen(false)}
      />
    </ThemeScope>
  );
}
