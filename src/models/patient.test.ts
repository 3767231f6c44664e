import { formatPatientDetails } from './patient';

it.each([
  ['2026-02-28', '45 years · Born 1 Mar 1980'],
  ['2026-03-01', '46 years · Born 1 Mar 1980'],
  ['1980-06-01', 'Born 1 Mar 1980'],
])('on %s describes a patient as %j', (today, expectedText) => {
  expect(formatPatientDetails({ dob: '1980-03-01', recordNo: null }, today)).toBe(expectedText);
});
