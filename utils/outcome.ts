/** What came of something that can fail in a way that a user can meet. */
export type Outcome<Value, Problem> = { ok: true; value: Value } | { ok: false; problem: Problem };

export const succeed = <Value>(value: Value) => ({ ok: true, value }) as const;
export const fail = <const Problem>(problem: Problem) => ({ ok: false, problem }) as const;
