import type { Result } from './types';

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { isSuccess: true, value };
}

export function createFailure<Code extends string>(code: Code): Result<never, Code> {
  return { isSuccess: false, code };
}
