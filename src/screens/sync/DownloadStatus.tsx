import type { ReactNode } from 'react';
import type { MediaItem } from '../../models/records';
// TODO
export function DownloadStatus(props: { item: MediaItem }): ReactNode { return null; }
