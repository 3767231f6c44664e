import { render, screen } from '@testing-library/react-native';

import { ListRow } from './ListRow';

it.each([
  ['switch', 'switch'],
  ['check', 'radio'],
  ['checkbox', 'checkbox'],
] as const)('exposes a row with the %s accessory as a checked %s', (accessory, role) => {
  render(<ListRow title="App lock" accessory={accessory} isChecked onPress={jest.fn()} />);

  expect(screen.getByRole(role, { name: 'App lock' })).toBeChecked();
});

it('includes the value in the accessible name', () => {
  render(<ListRow title="Lock after" value="1 minute" onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Lock after, 1 minute' })).toBeOnTheScreen();
});
