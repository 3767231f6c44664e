import 'react-native';

declare module 'react-native' {
  /** Hardware keyboard and focus props that React Native's TypeScript declarations omit. */
  interface ViewProps {
    inert?: boolean;
    onKeyDownCapture?: (event: NativeSyntheticEvent<{ key: string }>) => void;
  }
}
