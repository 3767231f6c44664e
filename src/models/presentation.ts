import type { ComparisonView } from './comparison';

/** All that a patient can see while holding the device. */
export type PresentationContent =
  { kind: 'photos'; mediaIds: string[] } | { kind: 'comparisons'; views: ComparisonView[] };
