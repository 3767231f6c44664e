import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ListGroup } from '../../components/lists/ListGroup';
import { Sheet } from '../../components/overlays/Sheet';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSetCaptureTime } from '../../hooks/useMediaEdits';
import { formatCaptureTime, getCaptureDate } from '../../models/dates';
import { createCaptureTimeSchema, type CaptureTimeInput } from '../../models/recordedTime';
import type { MediaPreview } from '../../models/records';
import { usePlatform } from '../../platform/PlatformContext';
import { DateRow } from '../shared/DateRow';

interface CaptureTimeSheetProps {
  item: MediaPreview;
  onClose: () => void;
}

export function CaptureTimeSheet({ item, onClose }: CaptureTimeSheetProps): ReactElement {
  const { clock, DatePicker } = usePlatform();
  const setCaptureTime = useSetCaptureTime();
  const initialValues = { date: getCaptureDate(item), time: formatCaptureTime(item, 'HH:mm') };
  const { form, closeForm, cancelForm } = useDraftForm<CaptureTimeInput, CaptureTimeInput>({
    draftKey: `captureTime:${item.id}`,
    schema: createCaptureTimeSchema(item.utcOffsetMinutes, clock.getTime),
    initialValues,
    onClose,
  });
  const date = useController({ control: form.control, name: 'date' });
  const time = useController({ control: form.control, name: 'time', rules: { deps: 'date' } });

  const submitForm = form.handleSubmit(async (input) => {
    // Saving an unchanged time would drop its seconds, which order the shots of one minute.
    const isUnchanged = input.date === initialValues.date && input.time === initialValues.time;
    if (isUnchanged || (await setCaptureTime.run(item.id, input)).isSuccess) closeForm();
  });

  return (
    <Sheet
      title="Capture time"
      action={{ label: 'Save', onPress: submitForm }}
      onClose={cancelForm}
    >
      <ListGroup footer={`The local time where it was taken. The ${item.kind} stays in its visit.`}>
        <DateRow
          label="Date"
          value={date.field.value}
          onChange={date.field.onChange}
          error={date.fieldState.error?.message}
        >
          <View className="ml-2">
            <DatePicker
              mode="time"
              value={time.field.value}
              accessibilityLabel="Time"
              onChange={time.field.onChange}
            />
          </View>
        </DateRow>
      </ListGroup>
    </Sheet>
  );
}
