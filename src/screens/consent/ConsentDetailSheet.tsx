import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/text/Text';
import { SCOPE_LABELS } from '../../models/consent';
import { formatDate } from '../../models/dates';
import type { Consent } from '../../models/records';
import { SignatureDrawing } from './SignatureDrawing';

export function ConsentDetailSheet({
  consent,
  onClose,
}: {
  consent: Consent;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet
      title={SCOPE_LABELS[consent.scope]}
      cancelLabel={null}
      action={{ label: 'Done', onPress: onClose }}
      onClose={onClose}
    >
      <View className="rounded-card bg-card">
        <Text variant="subhead" className="px-4 pt-4">
          {consent.wording}
        </Text>
        <View accessible role="img" aria-label={`Signature of ${consent.signerName}`}>
          <SignatureDrawing signature={consent.signature} />
        </View>
      </View>
      <ListGroup>
        <ListRow title="Signed by" value={consent.signerName} />
        <ListRow title="Relationship" value={consent.relationship} />
        <ListRow title="Date" value={formatDate(consent.date)} />
        {consent.withdrawnOn && (
          <ListRow title="Withdrawn" value={formatDate(consent.withdrawnOn)} />
        )}
      </ListGroup>
    </Sheet>
  );
}
