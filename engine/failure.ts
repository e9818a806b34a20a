/** The engine never throws on input: it returns a named error, with the input at fault if there is one. */
export interface Failure<Code extends string = string> {
  error: Code;
  field?: string;
}

/** What an engine function returns: its result, an error of its own, or one of the two that all share. */
export type Outcome<Result, Code extends string = never> =
  Result | Failure<Code | 'outOfRange' | 'resultTooLarge'>;

export const RESULT_TOO_LARGE: Failure<'resultTooLarge'> = { error: 'resultTooLarge' };

export function isFailure(outcome: object): outcome is Failure {
  return 'error' in outcome;
}

/** Names the first input whose check is false: `outOfRange({ principal: isAmount(principal) })`. */
export function outOfRange(checks: Record<string, boolean>): Failure<'outOfRange'> | null {
  for (const field in checks) {
    if (!checks[field]) return { error: 'outOfRange', field };
  }
  return null;
}
