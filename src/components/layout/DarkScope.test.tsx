import { render, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { ThemeProvider } from '../../theme/ThemeProvider';
import { DarkScope } from './DarkScope';

/** The status bar that was mounted last applies. */
function getBarStyle(): string {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1)?.props.barStyle;
}

it('gives the status bar its dark icons back when it unmounts under a light scheme', () => {
  render(
    <ThemeProvider>
      <DarkScope>{null}</DarkScope>
    </ThemeProvider>,
  );
  expect(getBarStyle()).toBe('light-content');

  screen.rerender(<ThemeProvider>{null}</ThemeProvider>);

  expect(getBarStyle()).toBe('dark-content');
});
