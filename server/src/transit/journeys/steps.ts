/** Work that can be paused wherever it yields. */
export type Steps<Result> = Generator<undefined, Result>;
