import { getLocalDate } from '../../models/dates';
import { AppError, throwIfCancelled } from '../../models/errors';
import {
  EXPORT_PIXEL_WIDTH,
  type ExportDrawing,
  type ExportFile,
  type ExportFormat,
  type ExportRequest,
  type ExportSubject,
  type ExportTask,
} from '../../models/export';
import { getTemporaryPath } from '../../models/filePaths';
import { MIME_TYPES_BY_EXTENSION } from '../../models/media';
import type { MediaItem } from '../../models/records';
import type { ServiceContext } from '../context';
import { ensureOriginals } from '../media/ensureOriginals';
import { createExportDocument, type ExportPage } from './exportDocument';
import { getOriginalUri, moveToExports, renderDataUri } from './exportFiles';
import { getExportPlan, type ExportPlan } from './exportPlan';

const MIME_TYPES: Record<ExportFormat, string> = { png: 'image/png', pdf: 'application/pdf' };

function getMediaIds(subject: ExportSubject): string[] {
  return subject.kind === 'media'
    ? [subject.mediaId]
    : subject.views.flatMap((view) => [view.mediaAId, view.mediaBId]);
}

async function getPermittedPlan(
  context: ServiceContext,
  request: ExportRequest,
): Promise<ExportPlan> {
  const plan = await getExportPlan(context, request);
  if (!plan.hasConsent) {
    throw new AppError(
      'consent-required',
      `Patient ${request.patientId} has no consent for purpose ${request.options.purpose}`,
    );
  }
  return plan;
}

function renderPng(drawings: ExportDrawing[], task: ExportTask): Promise<string> {
  const [drawing] = drawings;
  if (!drawing || drawings.length > 1) {
    throw new AppError('invalid-input', `A PNG holds 1 drawing, not ${drawings.length}`);
  }
  return task.renderDrawing({ drawing, format: 'png', pixelWidth: EXPORT_PIXEL_WIDTH });
}

async function renderPdf(
  context: ServiceContext,
  drawings: ExportDrawing[],
  task: ExportTask,
): Promise<string> {
  const { clock, printer } = context.platform;
  const pages: ExportPage[] = [];
  for (const drawing of drawings) {
    const pictureUri = await renderDataUri(context, task, {
      drawing: { ...drawing, header: null },
      pixelWidth: EXPORT_PIXEL_WIDTH,
    });
    pages.push({ drawing, pictureUri });
    throwIfCancelled(task.signal);
    // Printing is the last step.
    task.onProgress(pages.length / (drawings.length + 1));
  }
  const { markup, pageSize } = createExportDocument(pages, getLocalDate(clock.getTime()));
  return printer.renderPdf(markup, pageSize);
}

async function copyVideo(
  context: ServiceContext,
  video: MediaItem,
  task: ExportTask,
): Promise<ExportFile> {
  const { crypto, files } = context.platform;
  const extension = video.fileExtension;
  const temporaryPath = getTemporaryPath(crypto.createUuid());
  try {
    await files.copyFile(getOriginalUri(video), temporaryPath);
    throwIfCancelled(task.signal);
    const path = await moveToExports(context, temporaryPath, { noun: 'video', extension });
    return { path, mimeType: MIME_TYPES_BY_EXTENSION[extension] };
  } finally {
    await files.deleteFile(temporaryPath);
  }
}

/** Writes the file to share. Rejects with `consent-required` unless the purpose is permitted. */
export async function createExport(
  context: ServiceContext,
  request: ExportRequest,
  task: ExportTask,
): Promise<ExportFile> {
  const { subject, options } = request;
  // A photo without its original would be drawn from its thumbnail.
  await ensureOriginals(context, getMediaIds(subject), task.signal);
  const plan = await getPermittedPlan(context, request);
  if (plan.kind === 'video') return copyVideo(context, plan.video, task);

  const temporaryPath =
    options.format === 'png'
      ? await renderPng(plan.drawings, task)
      : await renderPdf(context, plan.drawings, task);
  try {
    throwIfCancelled(task.signal);
    const path = await moveToExports(context, temporaryPath, {
      noun: subject.kind === 'media' ? 'photo' : 'comparison',
      extension: options.format,
    });
    return { path, mimeType: MIME_TYPES[options.format] };
  } finally {
    await context.platform.files.deleteFile(temporaryPath);
  }
}
