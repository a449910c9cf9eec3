import { use, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('context is null: the component must be inside its provider');
  return value;
}
