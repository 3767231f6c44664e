import { BUILT_IN_SERIES, findBuiltInView } from './builtInSeries';

const views = BUILT_IN_SERIES.flatMap((series) => series.views);

it('has five series with their standard view counts', () => {
  const viewCounts = BUILT_IN_SERIES.map((series) => [series.name, series.views.length]);

  expect(Object.fromEntries(viewCounts)).toEqual({
    Face: 5,
    Injectables: 9,
    Nose: 7,
    Body: 6,
    'Wound or lesion': 3,
  });
});

it('gives every view a one-line hint', () => {
  for (const view of views) expect(view.hint).toMatch(/^.{10,55}\.$/);
});

it('resolves every view name to the same outline and hint in every series', () => {
  expect(views.map((view) => findBuiltInView(view.name))).toEqual(views);
});

it('ignores the case of a view name', () => {
  expect(findBuiltInView('left PROFILE')?.outline).toBe('faceLeftProfile');
});

it('returns undefined for a custom view name', () => {
  expect(findBuiltInView('Scalp vertex')).toBeUndefined();
});
