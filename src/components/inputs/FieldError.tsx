import type { ReactElement } from 'react';

import { Text } from '../text/Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="footnote" tone="destructive" className="pb-2.5">
      {message}
    </Text>
  );
}
