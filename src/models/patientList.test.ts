import { buildListEntries, getWindowOffset, PATIENT_WINDOW_SIZE } from './patientList';

it('puts each section title before the positions of its patients', () => {
  const sections = [
    { sectionIndex: 0, patientCount: 2 },
    { sectionIndex: 26, patientCount: 1 },
  ];

  expect(buildListEntries(3, sections)).toEqual(['A', 0, 1, '#', 2]);
});

it('lists only positions when there are no sections', () => {
  expect(buildListEntries(2, [])).toEqual([0, 1]);
});

it.each([50, 74, 75, 4999])(
  'loads at least 25 rows before and 50 after position %i',
  (position) => {
    const offset = getWindowOffset(position);

    expect(position - offset).toBeGreaterThanOrEqual(25);
    expect(offset + PATIENT_WINDOW_SIZE - position).toBeGreaterThanOrEqual(50);
  },
);
