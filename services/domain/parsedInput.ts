export type ParsedInput<Value> =
  | { status: 'empty' }
  | { status: 'incomplete' | 'invalid'; error: string }
  | { status: 'valid'; value: Value };

/** Incomplete input is an error only after focus has left it. */
export function getInputError(parsed: ParsedInput<unknown>, isFocused: boolean): string | null {
  if (parsed.status === 'invalid') return parsed.error;
  return parsed.status === 'incomplete' && !isFocused ? parsed.error : null;
}
