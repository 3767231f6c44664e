import './global.css';

import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { cssInterop, vars } from 'nativewind';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View, type ViewProps } from 'react-native';

import { PALETTES, type Palette } from './tokens';

cssInterop(Image, { className: 'style' });
cssInterop(LinearGradient, { className: 'style' });

type PaletteName = keyof typeof PALETTES;

const PaletteContext = createContext<PaletteName>('light');

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--color-${name}`, color])),
  );
}

interface ThemeScopeProps extends Omit<ViewProps, 'style'> {
  palette: PaletteName;
}

/** A view whose descendants take their classes and `useThemeColors` from `palette`. */
export function ThemeScope({ palette, ...viewProps }: ThemeScopeProps): ReactElement {
  // On a phone, a `style` with a new identity renders every view inside the scope again.
  const variables = useMemo(() => createColorVariables(PALETTES[palette]), [palette]);
  return (
    <PaletteContext value={palette}>
      <View {...viewProps} style={variables} />
    </PaletteContext>
  );
}

/** Fills the window and follows the system's colour scheme. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const palette = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeScope palette={palette} className="flex-1">
      {/* Without this, Android keeps white icons after a `DarkScope` unmounts. */}
      <StatusBar style={palette === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-page">{children}</View>
    </ThemeScope>
  );
}

export function useThemeColors(): Palette {
  return PALETTES[useContext(PaletteContext)];
}

export function useIsDark(): boolean {
  return useContext(PaletteContext) !== 'light';
}
