/** `error` is text for the user that names the cause. */
export type Result<Data = void> = { success: true; data: Data } | Failure;

export interface Failure {
  success: false;
  error: string;
}

export const SUCCESS: Result = { success: true, data: undefined };

export function createSuccess<Data>(data: Data): Result<Data> {
  return { success: true, data };
}

export function createFailure(error: string): Failure {
  return { success: false, error };
}
