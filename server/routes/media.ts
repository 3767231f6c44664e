import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { MAX_PART_BYTES } from '../../protocol/limits';
import { PART_CONTENT_TYPE, PART_SHA256_HEADER, type PartList } from '../../protocol/media';
import { recordIdSchema } from '../../protocol/records';
import type { ServerContext } from '../context';
import { ApiError, parseInput } from '../errors';
import { getRequestAccount, setCheckpointHeader } from '../http/authentication';
import { downloadPart, listStoredParts, uploadPart } from '../services/parts';

const paramsSchema = z.object({ id: recordIdSchema });

const querySchema = z.object({
  part: z
    .string()
    .regex(/^(?:thumbnail|0|[1-9]\d{0,5})$/, 'Expected "thumbnail" or a chunk index')
    .default('0'),
});

const uploadHeadersSchema = z.object({
  [PART_SHA256_HEADER]: z.string().regex(/^[0-9a-f]{64}$/, 'Expected lowercase hexadecimal'),
});

function parsePartAddress(request: FastifyRequest) {
  return {
    recordId: parseInput(paramsSchema, request.params).id,
    partName: parseInput(querySchema, request.query).part,
  };
}

export function registerMediaRoutes(scope: FastifyInstance, context: ServerContext): void {
  // Fastify checks the buffered body against Content-Length.
  scope.addContentTypeParser(PART_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  scope.put('/media/:id', { bodyLimit: MAX_PART_BYTES }, async (request, reply) => {
    if (!Buffer.isBuffer(request.body) || request.body.length === 0) {
      throw new ApiError('invalid_request', `Expected a non-empty ${PART_CONTENT_TYPE} body.`);
    }
    const account = await uploadPart(context, getRequestAccount(request), {
      ...parsePartAddress(request),
      bytes: request.body,
      sha256: parseInput(uploadHeadersSchema, request.headers)[PART_SHA256_HEADER],
    });
    setCheckpointHeader(reply, account);
    return reply.code(204).send();
  });

  scope.get('/media/:id', async (request, reply) => {
    const accountId = getRequestAccount(request).id;
    const bytes = await downloadPart(context, accountId, parsePartAddress(request));
    return reply.type(PART_CONTENT_TYPE).send(bytes);
  });

  scope.get('/media/:id/parts', async (request, reply): Promise<PartList> => {
    const { id } = parseInput(paramsSchema, request.params);
    const accountId = getRequestAccount(request).id;
    const { partNames, account } = await listStoredParts(context, accountId, id);
    setCheckpointHeader(reply, account);
    return { parts: partNames.map((name) => (name === 'thumbnail' ? name : Number(name))) };
  });
}
