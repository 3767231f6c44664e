import type { ReactElement } from 'react';

import { TextField } from '../../../components/inputs/TextField';
import { ListGroup } from '../../../components/lists/ListGroup';

interface RecoveryKeyFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
}

/** Validate `value` with `recoveryKeySchema`. */
export function RecoveryKeyField(props: RecoveryKeyFieldProps): ReactElement {
  return (
    <ListGroup footer="14 groups of 4 characters. Capitals, spaces and hyphens do not matter.">
      <TextField
        label="Recovery key"
        placeholder="XXXX XXXX XXXX XXXX …"
        multiline
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        {...props}
      />
    </ListGroup>
  );
}
