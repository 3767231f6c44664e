import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/text/Text';
import { MODE_OPTIONS } from '../../models/comparison';
import { getAvailableFormats, type ExportOptions, type ExportSubject } from '../../models/export';

const PURPOSE_OPTIONS = [
  { value: 'care', label: 'Care' },
  { value: 'teaching', label: 'Teaching' },
  { value: 'publication', label: 'Publication' },
] as const;

interface SettingsProps {
  options: ExportOptions;
  isDisabled: boolean;
  onChange: (changes: Partial<ExportOptions>) => void;
}

function getFooter({ purpose, showsAnnotations }: ExportOptions): string | undefined {
  if (purpose !== 'care') {
    return 'No name, birth date or record number is printed. Redact anything in the photo that could identify the patient.';
  }
  return showsAnnotations ? undefined : 'Redactions are still included.';
}

export function PurposeControl({ options, isDisabled, onChange }: SettingsProps): ReactElement {
  return (
    <SegmentedControl
      label="Purpose"
      options={PURPOSE_OPTIONS}
      value={options.purpose}
      isDisabled={isDisabled}
      onChange={(purpose) => onChange({ purpose })}
    />
  );
}

/** The options of a photo or comparison. A video has none of them. */
export function DrawingSettings({
  subject,
  options,
  isDisabled,
  onChange,
}: SettingsProps & { subject: ExportSubject }): ReactElement {
  const formats = getAvailableFormats(subject);
  const mode = subject.kind === 'comparisons' && (options.mode ?? subject.views[0]?.mode);

  function renderSwitch(
    key: 'showsLabels' | 'showsAnnotations' | 'showsIdentifiers',
    title: string,
  ): ReactElement {
    return (
      <ListRow
        title={title}
        accessory="switch"
        isChecked={options[key]}
        isDisabled={isDisabled}
        onPress={() => onChange({ [key]: !options[key] })}
      />
    );
  }

  return (
    <ListGroup footer={getFooter(options)}>
      {mode && (
        <View className="px-3 py-1">
          <SegmentedControl
            label="Mode"
            options={MODE_OPTIONS}
            value={mode}
            isDisabled={isDisabled}
            onChange={(nextMode) => onChange({ mode: nextMode })}
          />
        </View>
      )}
      {formats.length > 1 && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-1 pl-4 pr-3">
          <Text>Format</Text>
          <SegmentedControl
            label="Format"
            fitsContent
            options={formats.map((value) => ({ value, label: value.toUpperCase() }))}
            value={options.format}
            isDisabled={isDisabled}
            onChange={(format) => onChange({ format })}
          />
        </View>
      )}
      {renderSwitch('showsLabels', 'Dates and location')}
      {renderSwitch('showsAnnotations', 'Annotations')}
      {options.purpose === 'care' && renderSwitch('showsIdentifiers', 'Patient details')}
    </ListGroup>
  );
}
