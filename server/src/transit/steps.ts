/** Work that can be paused wherever it yields. */
export type Steps<Result> = Generator<undefined, Result>;

/** Does the work without a pause. */
export function finish<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
