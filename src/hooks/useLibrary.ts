import { useEffect, useState } from 'react';

import type { ServicePlatform } from '../platform/types';
import type { ServiceContext } from '../services/context';
import { closeLibrary, openLibrary } from '../services/openLibrary';

type LibraryState =
  | { status: 'opening' }
  | { status: 'open'; context: ServiceContext }
  | { status: 'failed'; error: unknown };

/** Opens the library for the lifetime of the component. */
export function useLibrary(platform: ServicePlatform): LibraryState & { retry: () => void } {
  const [state, setState] = useState<LibraryState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = openLibrary(platform);
    opening.then(
      (context) => setState({ status: 'open', context }),
      (error) => setState({ status: 'failed', error }),
    );
    return () => void opening.then(closeLibrary, () => undefined);
  }, [platform, attemptCount]);

  function retryOpening(): void {
    setState({ status: 'opening' });
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, retry: retryOpening };
}
