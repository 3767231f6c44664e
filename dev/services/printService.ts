import cors from '@fastify/cors';
import { chromium } from '@playwright/test';
import type { FastifyInstance } from 'fastify';
import fastify from 'fastify';
import { z } from 'zod';

import { CHROMIUM_ARGUMENTS, findChromiumPath } from './chromium';

const POINTS_PER_INCH = 72;
const CSS_PIXELS_PER_INCH = 96;
const MAX_BODY_BYTE_COUNT = 256 * 1024 * 1024;

const printRequestSchema = z.object({
  html: z.string(),
  pageSize: z.object({ width: z.number().positive(), height: z.number().positive() }),
});

export type PrintRequest = z.infer<typeof printRequestSchema>;

async function renderPdf({ html, pageSize }: PrintRequest): Promise<Buffer> {
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    args: CHROMIUM_ARGUMENTS,
  });
  try {
    // As on iOS, the document can use only what it inlines.
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html, { timeout: 0 });
    return await page.pdf({
      width: (pageSize.width / POINTS_PER_INCH) * CSS_PIXELS_PER_INCH,
      height: (pageSize.height / POINTS_PER_INCH) * CSS_PIXELS_PER_INCH,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

/** Stands in for expo-print, which cannot write a PDF in a browser. */
export async function createPrintService(): Promise<FastifyInstance> {
  const service = fastify({ bodyLimit: MAX_BODY_BYTE_COUNT });
  await service.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ });
  service.get('/health', async () => ({ status: 'ok' }));
  service.post('/pdf', async (request, reply) => {
    const pdf = await renderPdf(printRequestSchema.parse(request.body));
    return reply.type('application/pdf').send(pdf);
  });
  return service;
}
