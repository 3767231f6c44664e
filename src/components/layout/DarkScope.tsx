import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';

import { ThemeScope } from '../../theme/ThemeProvider';

interface DarkScopeProps {
  /** Pass false while another screen covers this one, to give the status bar back. */
  isFocused?: boolean;
  children: ReactNode;
}

/** Makes a screen, its overlays and the status bar dark, whatever the system scheme. */
export function DarkScope({ isFocused = true, children }: DarkScopeProps): ReactElement {
  return (
    <ThemeScope palette="dark" className="flex-1 bg-black">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeScope>
  );
}
