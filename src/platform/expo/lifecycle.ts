import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle, LifecycleState } from '../types';
import type { TrackPrompt } from './types';

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createLifecycle(): { lifecycle: Lifecycle; trackPrompt: TrackPrompt } {
  let openPromptCount = 0;

  /** Android delivers a prompt's result before it resumes the app, so that case ends on resume. */
  function endPrompt(): void {
    if (AppState.currentState !== 'background') {
      openPromptCount -= 1;
      return;
    }
    const subscription = AppState.addEventListener('change', () => {
      subscription.remove();
      openPromptCount -= 1;
    });
  }

  return {
    lifecycle: {
      getState: () => toLifecycleState(AppState.currentState),
      subscribeToState(listener) {
        const subscription = AppState.addEventListener('change', (status) =>
          listener(toLifecycleState(status)),
        );
        return () => subscription.remove();
      },
      isSystemPromptOpen: () => openPromptCount > 0,
    },
    async trackPrompt(openPrompt) {
      openPromptCount += 1;
      try {
        return await openPrompt();
      } finally {
        endPrompt();
      }
    },
  };
}
