import type { Schemas } from '../../src/api/types';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorCode'],
  ) {
    super(code);
  }
}

/** Returns `row`, or answers 404 with `code` if there is none. */
export function requireRow<Row>(
  row: Row | undefined,
  code: Schemas['ErrorCode'] = 'not_found',
): Row {
  if (row === undefined) {
    throw new HttpError(404, code);
  }
  return row;
}

export function requirePermission(isAllowed: boolean) {
  if (!isAllowed) {
    throw new HttpError(403, 'forbidden');
  }
}
