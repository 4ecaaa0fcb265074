import { MAX_JSON_BODY_BYTES, MAX_JSON_VALUE_COUNT } from '@fridgeside/shared/limits';
import express, { type RequestHandler } from 'express';
import { createTooLargeError } from '../errors';

function hasTooManyValues(body: unknown): boolean {
  const values = [body];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const children: unknown[] = Object.values(value);
    if (values.length + children.length > MAX_JSON_VALUE_COUNT) return true;
    values.push(...children);
  }
  return false;
}

/** A body of many tiny values takes 20 times its size once parsed, and would keep that while it waits for the database. */
const limitValueCount: RequestHandler = (request, _response, next) => {
  if (!hasTooManyValues(request.body)) return next();
  request.body = undefined;
  throw createTooLargeError();
};

export function createJsonParser(): RequestHandler[] {
  return [express.json({ limit: MAX_JSON_BODY_BYTES }), limitValueCount];
}
