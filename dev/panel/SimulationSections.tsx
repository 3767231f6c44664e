import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListGroup } from '../../src/components/lists/ListGroup';
import { ListRow } from '../../src/components/lists/ListRow';
import {
  createCaptureTime,
  formatCaptureTime,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
} from '../../src/models/dates';
import type { Clock, LifecycleState } from '../../src/platform/types';
import type { Simulation, SimulationStore } from '../browser/simulation';
import { DEFAULT_SIMULATION } from '../browser/simulation';
import type { BrowserControls } from '../controls';
import { ChoiceRow } from './ChoiceRow';
import { hidePanel } from './panelStore';

const PERMISSION_CHOICES = [
  ['Granted', 'granted'],
  ['Not asked', 'undetermined'],
  ['Denied', 'denied'],
  ['Blocked', 'blocked'],
] as const;

const SCENE_CHOICES = [
  ['Scar', DEFAULT_SIMULATION.cameraScene],
  ['Mole', 'backMole-1-close-up'],
  ['Wound', 'legWound-2-close-up'],
  ['Face', 'face-0-frontal'],
  ['Right oblique', 'face-0-right-oblique'],
  ['Left oblique', 'face-0-left-oblique'],
  ['Right profile', 'face-0-right-profile'],
  ['Left profile', 'face-0-left-profile'],
] as const;

interface SimulationSectionsProps {
  simulation: SimulationStore;
  controls: BrowserControls;
  clock: Clock;
}

export function SimulationSections({
  simulation,
  controls,
  clock,
}: SimulationSectionsProps): ReactElement {
  const state = useStore(simulation);

  function renderSetting<Key extends keyof Simulation>(
    key: Key,
    title: string,
    choices: readonly (readonly [string, Simulation[Key]])[],
  ): ReactElement {
    return (
      <ChoiceRow
        title={title}
        choices={choices}
        selectedValue={state[key]}
        onSelect={(value) => controls.updateSimulation({ [key]: value })}
      />
    );
  }

  return (
    <>
      <ListGroup header="Camera">
        {renderSetting('cameraSource', 'Source', [
          ['Webcam, if any', 'webcam'],
          ['Simulated', 'simulated'],
        ])}
        {renderSetting('cameraScene', 'Simulated scene', SCENE_CHOICES)}
        {renderSetting('cameraPermission', 'Camera permission', PERMISSION_CHOICES)}
        {renderSetting('microphonePermission', 'Microphone permission', PERMISSION_CHOICES)}
        {renderSetting('permissionAnswer', 'Answer to a permission prompt', [
          ['Allow', 'granted'],
          ['Deny', 'blocked'],
        ])}
        {renderSetting('rollDegrees', 'Device', [
          ['Level', 0],
          ['Tilted', 6],
          ['Flat', null],
        ])}
      </ListGroup>
      <ListGroup header="Lock">
        {renderSetting('securityLevel', 'Device security', [
          ['Biometrics', 'biometric'],
          ['Passcode', 'passcode'],
          ['None', 'none'],
        ])}
        {renderSetting('unlockOutcome', 'Unlock', [
          ['Ask', 'prompt'],
          ['Succeeds', 'success'],
          ['Fails', 'failed'],
          ['Cancelled', 'cancelled'],
        ])}
      </ListGroup>
      <ListGroup
        header="Time"
        footer={`The app's clock reads ${formatCaptureTime(createCaptureTime(clock.getTime()))}.`}
      >
        <ChoiceRow
          title="Leave the app and return after"
          choices={[
            ['A moment', 0],
            ['2 min', 2 * MILLISECONDS_PER_MINUTE],
            ['20 min', 20 * MILLISECONDS_PER_MINUTE],
            ['8 days', 8 * MILLISECONDS_PER_DAY],
            ['31 days', 31 * MILLISECONDS_PER_DAY],
          ]}
          onSelect={controls.suspendApp}
        />
        <ChoiceRow<LifecycleState>
          title="Move the app to"
          choices={[
            ['Foreground', 'active'],
            ['App switcher', 'inactive'],
            ['Background', 'background'],
          ]}
          onSelect={controls.setLifecycleState}
        />
        {renderSetting('clockOffsetMilliseconds', 'Clock', [
          ['Real time', 0],
          ['A day behind', -MILLISECONDS_PER_DAY],
          ['A day ahead', MILLISECONDS_PER_DAY],
        ])}
      </ListGroup>
      <ListGroup header="Storage">
        {renderSetting('freeByteCount', 'Free space', [
          ['32 GB', DEFAULT_SIMULATION.freeByteCount],
          ['150 MB', 150_000_000],
          ['Disk full', 0],
        ])}
        {renderSetting('databaseFault', 'Database', [
          ['Works', 'none'],
          ['Writes fail', 'write'],
          ['Fails at launch', 'open'],
        ])}
      </ListGroup>
      <ListGroup>
        <ListRow title="Hide this panel until the next reload" tone="action" onPress={hidePanel} />
        <ListRow
          title="Erase everything"
          tone="destructive"
          onPress={() =>
            confirm('Erase all records and settings in this browser?') && controls.resetDevice()
          }
        />
      </ListGroup>
    </>
  );
}
