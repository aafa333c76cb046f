import { type Context, useContext } from 'react';

/** Reads a context that has no default value. `providerName` is for the error message. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`The component is rendered outside ${providerName}.`);
  return value;
}
