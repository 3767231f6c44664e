import type { ComparedPhoto, ComparisonMode, ComparisonView, Pair, Side } from './comparison';
import { getComparisonAspectRatio } from './comparisonLayout';
import type { ConsentScope } from './consent';
import { clampValue, getDisplayedSize, type Size } from './geometry';

export const EXPORT_PIXEL_WIDTH = 2400;

/** As a fraction of the export's width. */
export const WATERMARK_WIDTH_RATIO = 0.08;

/**
 * Height divided by width. The minimum leaves space for captions and the watermark; the maximum keeps
 * an export near 4096 px, the smallest texture limit of the supported devices.
 */
const PICTURE_HEIGHT_RATIOS = { minimum: 0.25, maximum: 1.6 };

export type ExportSubject =
  { kind: 'comparisons'; views: ComparisonView[] } | { kind: 'media'; mediaId: string };

export type ExportFormat = 'png' | 'pdf';

export interface ExportOptions {
  format: ExportFormat;
  purpose: ConsentScope;
  /** Null keeps the mode of each view. */
  mode: ComparisonMode | null;
  /** Dates and location. */
  showsLabels: boolean;
  /** Redactions are drawn either way. */
  showsAnnotations: boolean;
  /** Name, birth date and record number. It has no effect unless `purpose` is `care`. */
  showsIdentifiers: boolean;
}

export interface ExportRequest {
  patientId: string;
  subject: ExportSubject;
  options: ExportOptions;
}

export type ExportContent =
  | { kind: 'comparison'; view: ComparisonView; photos: Pair<ComparedPhoto> }
  | { kind: 'photo'; photo: ComparedPhoto; showsAnnotations: boolean };

export interface ExportCaption {
  /** A single photo is side A. */
  side: Side;
  title: string;
  detail: string;
}

export interface ExportHeader {
  clinicName: string | null;
  location: string | null;
  patient: { name: string; identifiers: string } | null;
}

/** All that one exported image shows. The component that draws it adds nothing and omits nothing. */
export interface ExportDrawing {
  content: ExportContent;
  /** A band above the picture. */
  header: ExportHeader | null;
  captions: ExportCaption[];
  scaleNote: string | null;
  hasWatermark: boolean;
}

export interface RenderRequest {
  drawing: ExportDrawing;
  format: 'png' | 'jpg';
  pixelWidth: number;
}

/** What the screen lends to a service that makes a file. */
export interface ExportTask {
  signal: AbortSignal;
  /** Resolves to the path of a temporary image. */
  renderDrawing: (request: RenderRequest) => Promise<string>;
  /** `progress` is from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface ExportFile {
  path: string;
  mimeType: string;
}

/** Several comparisons make one PDF, with a page each. */
export function getAvailableFormats(subject: ExportSubject): [ExportFormat, ...ExportFormat[]] {
  return subject.kind === 'comparisons' && subject.views.length > 1 ? ['pdf'] : ['png', 'pdf'];
}

/** The options that export what is on screen, for care and without identifiers. */
export function getDefaultOptions(subject: ExportSubject): ExportOptions {
  return {
    format: getAvailableFormats(subject)[0],
    purpose: 'care',
    mode: null,
    showsLabels: true,
    showsAnnotations:
      subject.kind === 'media' || subject.views.some((view) => view.showsAnnotations),
    showsIdentifiers: false,
  };
}

function getContentAspectRatio(content: ExportContent): number {
  if (content.kind === 'comparison') return getComparisonAspectRatio(content.photos, content.view);
  const { width, height } = getDisplayedSize(content.photo);
  return width / height;
}

/** Returns the size of a drawing without its header. Very tall or wide content is letterboxed. */
export function getPictureSize(content: ExportContent, width: number): Size {
  const { minimum, maximum } = PICTURE_HEIGHT_RATIOS;
  return {
    width,
    height: width * clampValue(1 / getContentAspectRatio(content), minimum, maximum),
  };
}
