import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';

import { pressButton } from '../../../test/pressButton';
import { confirmAction } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';
import { Button } from '../buttons/Button';
import { DarkScope } from '../layout/DarkScope';
import { Text } from '../text/Text';
import { Menu } from './Menu';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function renderInHost(element: ReactElement = <Text>Patients</Text>): void {
  render(element, { wrapper: OverlayHost });
}

function FormWithPicker({ onClose = jest.fn() }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Text>Patients</Text>
      <Sheet title="Form" onClose={onClose}>
        <Button label="Choose" onPress={() => setIsPickerOpen(true)} />
        <Sheet title="Picker" isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
          <Text>Left forearm</Text>
        </Sheet>
      </Sheet>
    </>
  );
}

describe('Sheet', () => {
  it('hides the screen and lower sheets from screen readers', () => {
    renderInHost(<FormWithPicker />);

    pressButton('Choose');

    expect(screen.getByText('Left forearm')).toBeOnTheScreen();
    expect(screen.queryByText('Choose')).toBeNull();
    expect(screen.queryByText('Patients')).toBeNull();
  });

  it('stays open when its owner declines to close it', () => {
    const onClose = jest.fn();
    renderInHost(<FormWithPicker onClose={onClose} />);

    pressButton('Cancel');

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('heading', { name: 'Form' })).toBeOnTheScreen();
  });

  it('closes only the top sheet on Android back', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    renderInHost(<FormWithPicker onClose={onClose} />);
    pressButton('Choose');

    act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.queryByText('Left forearm')).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('is dark when opened inside a DarkScope', () => {
    renderInHost(
      <DarkScope>
        <FormWithPicker />
      </DarkScope>,
    );

    expect(screen.getByText('Form')).toHaveStyle({ color: '#FFFFFF' });
  });
});

describe('Menu', () => {
  it('runs the chosen item and closes', () => {
    const onPress = jest.fn();
    renderInHost(
      <Menu label="Actions" items={[{ label: 'Edit', onPress }]}>
        {(openMenu) => <Button label="More" onPress={openMenu} />}
      </Menu>,
    );

    pressButton('More');
    fireEvent.press(screen.getByRole('menuitem', { name: 'Edit' }));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('menuitem')).toBeNull();
  });
});

describe('confirmAction', () => {
  function openDialog(): Promise<boolean> {
    let answer!: Promise<boolean>;
    act(() => {
      answer = confirmAction({ title: 'Delete permanently?', confirmLabel: 'Delete' });
    });
    return answer;
  }

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press on %s to %s', async (buttonName, expected) => {
    renderInHost();
    const answer = openDialog();

    pressButton(buttonName);

    await expect(answer).resolves.toBe(expected);
  });

  it('resolves to false when the host unmounts', async () => {
    renderInHost();
    const answer = openDialog();

    screen.unmount();

    await expect(answer).resolves.toBe(false);
  });
});

describe('showToast', () => {
  it('runs its action and disappears', () => {
    const onPress = jest.fn();
    renderInHost();
    act(() => showToast({ message: 'Moved to trash', action: { label: 'Undo', onPress } }));

    pressButton('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Moved to trash')).toBeNull();
  });

  it('disappears after its timeout', () => {
    jest.useFakeTimers();
    renderInHost();
    act(() => showToast({ message: 'Saved' }));

    act(() => jest.runOnlyPendingTimers());

    expect(screen.queryByText('Saved')).toBeNull();
  });
});
