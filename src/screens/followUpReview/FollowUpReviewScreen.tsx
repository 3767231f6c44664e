import type { ReactNode } from 'react';

// TODO
export function FollowUpReviewScreen(): ReactNode { return null; }
