import { dateSchema, idSchema } from '@fridgeside/shared/schemas/fields';
import type { Request } from 'express';
import * as z from 'zod/mini';
import { createInputError } from '../errors';
import type { ServerSettings } from '../settings';

const idParamsSchema = z.object({ id: idSchema });
const dateParamsSchema = z.object({ date: dateSchema });

/** Parses an object of named inputs, or throws a 400 that names the first invalid field. */
export function parseInput<Output>(schema: z.ZodMiniType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.findLast((segment) => typeof segment === 'string');
  throw createInputError(issue && field ? issue.message : 'The request must hold a JSON object.', field);
}

export function getIdParam(request: Request): string {
  return parseInput(idParamsSchema, request.params).id;
}

export function getDateParam(request: Request): string {
  return parseInput(dateParamsSchema, request.params).date;
}

export function getPublicUrl(settings: ServerSettings, request: Request): string {
  return settings.publicUrl ?? `${request.protocol}://${request.host}`;
}
