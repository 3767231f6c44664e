import { createServerUrlSchema } from './sync';

it.each([
  [' Sync.Clinic.example/ ', 'https://sync.clinic.example'],
  ['HTTPS://clinic.example:8443/Sameframe/', 'https://clinic.example:8443/Sameframe'],
])('reads the server address "%s"', (address, expectedUrl) => {
  expect(createServerUrlSchema(false).parse(address)).toBe(expectedUrl);
});

it.each([
  '',
  'https://',
  'two words',
  'ftp://clinic.example',
  'user@clinic.example',
  'clinic.example?x=1',
])('refuses the server address "%s"', (address) => {
  expect(createServerUrlSchema(true).safeParse(address).success).toBe(false);
});
