import type { ReactElement } from 'react';

import { getUserMessage } from '../../models/errors';
import type { PressHandler } from '../buttons/usePressHandler';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  error?: unknown;
  /** Replaces the user message of `error`. */
  message?: string;
  onRetry: PressHandler;
}

export function ErrorState({
  title = 'Something went wrong',
  error,
  message = getUserMessage(error),
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="warning"
      tone="warning"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: 'retry', onPress: onRetry }}
    />
  );
}
