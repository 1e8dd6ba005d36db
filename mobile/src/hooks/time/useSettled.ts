import { startTransition, useEffect, useState } from 'react';

const SETTLING_MS = 300;

/** Follows `value` once it has stopped changing, for work that should not delay the change. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(value)), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
