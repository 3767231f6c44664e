import type { ComponentType } from 'react';

export interface Clock {
  /** Milliseconds since the epoch. */
  getTime(): number;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  /** Returns the function that unsubscribes. */
  subscribeToState(listener: (state: LifecycleState) => void): () => void;
  /**
   * Returns true while a picker, share sheet, sign-in page, permission prompt or passcode prompt
   * that the app opened is on screen. Android reports `background` for each of them.
   */
  isSystemPromptOpen(): boolean;
}

export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}

export interface DatePickerProps {
  /** `date` values are `YYYY-MM-DD`; `time` values are `HH:mm`. Neither has a time zone. */
  mode: 'date' | 'time';
  value: string;
  /** The latest selectable date, as `YYYY-MM-DD`. */
  maximumDate?: string;
  accessibilityLabel: string;
  onChange: (value: string) => void;
}

/** A compact control that shows the value and opens the system's picker. */
export type DatePickerComponent = ComponentType<DatePickerProps>;

export interface ServerConfiguration {
  /** Null when the build has no default server. */
  defaultUrl: string | null;
  allowsHttp: boolean;
}
