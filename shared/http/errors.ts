/** No connection could be made, so the publisher may never have seen the request. */
export class UnreachableError extends Error {}

/** The publisher answered with an error status. */
export class StatusError extends Error {
  readonly status: number;
  /** The wait that the reply asked for, if it named one. */
  readonly retryAfterMs: number | null;

  constructor(status: number, retryAfter: string | null = null) {
    super(`Status ${status}`);
    this.status = status;
    this.retryAfterMs = retryAfter === null ? null : readRetryAfter(retryAfter);
  }
}

/** The header holds either seconds or a date. */
function readRetryAfter(header: string): number | null {
  const wait = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return wait >= 0 ? wait : null;
}
