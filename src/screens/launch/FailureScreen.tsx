import type { ReactElement } from 'react';

import { ErrorState } from '../../components/feedback/ErrorState';
import { Screen } from '../../components/layout/Screen';

interface FailureScreenProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function FailureScreen(props: FailureScreenProps): ReactElement {
  return (
    <Screen>
      <ErrorState {...props} />
    </Screen>
  );
}
