import { inspect } from 'node:util';

/** A broken invariant. */
export class Violation extends Error {
  constructor(
    public kind,
    description,
    details,
  ) {
    super(`${kind}: ${description}\n${inspect(details, { depth: 5 })}`);
  }
}
