import type { ReactElement } from 'react';

import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { TextField } from '../../../components/inputs/TextField';
import { IntroHeader } from '../../../components/layout/IntroHeader';
import { ListGroup } from '../../../components/lists/ListGroup';
import { useServices } from '../../../hooks/useServices';
import { createServerUrlSchema, formatServerUrl } from '../../../models/sync';
import { useSingleFieldForm } from './useSingleFieldForm';

interface ServerStepProps {
  initialUrl: string;
  isAfterErasure: boolean;
  onSubmit: (serverUrl: string) => Promise<void>;
}

export function ServerStep({
  initialUrl,
  isAfterErasure,
  onSubmit,
}: ServerStepProps): ReactElement {
  const { allowsHttp, defaultUrl } = useServices().platform.server;
  const form = useSingleFieldForm(
    createServerUrlSchema(allowsHttp),
    formatServerUrl(initialUrl),
    onSubmit,
  );
  const hint = defaultUrl
    ? 'Change this only if your clinic runs its own server.'
    : 'Ask whoever runs your clinic’s sync server for its address.';

  return (
    <>
      <IntroHeader
        icon="cloud"
        title="Sign in to your account"
        message="Use the same account on each device. Records are encrypted before they leave, so the server cannot read them."
      />
      {isAfterErasure && (
        <Banner
          variant="success"
          message="The cloud copy is erased. Sign in again to upload the records on this device."
        />
      )}
      <ListGroup footer={hint}>
        <TextField
          label="Server address"
          placeholder="sync.example.com"
          isStacked
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
          {...form.fieldProps}
        />
      </ListGroup>
      <Button
        size="large"
        label="Sign in"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
