import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { OverlayHost } from '../overlays/OverlayHost';
import { Sheet } from '../overlays/Sheet';
import { FormTextField } from './FormTextField';

const schema = z.object({ name: z.string().min(1, 'Enter a name.') });

function NameSheet({ onSave }: { onSave: (name: string) => void }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name: '' } });
  const submitForm = form.handleSubmit(({ name }) => onSave(name));
  return (
    <Sheet title="Patient" onClose={jest.fn()} action={{ label: 'Done', onPress: submitForm }}>
      <FormTextField control={form.control} name="name" label="Name" />
    </Sheet>
  );
}

it('submits the typed text', async () => {
  const onSave = jest.fn();
  render(<NameSheet onSave={onSave} />, { wrapper: OverlayHost });

  fireEvent.changeText(screen.getByLabelText('Name'), 'Hana Sato');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  await waitFor(() => expect(onSave).toHaveBeenCalledWith('Hana Sato'));
});

it('shows a validation error as an alert', async () => {
  render(<NameSheet onSave={jest.fn()} />, { wrapper: OverlayHost });

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
});
