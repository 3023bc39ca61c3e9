import { useState } from 'react';

/** Keeps a sheet's value during its exit animation. Pass `releaseValue` as `onDismissed`. */
export function useRetainedValue<Value>(value: Value | null) {
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== null && previousValue === null) setPreviousValue(value);
  return { retainedValue: value ?? previousValue, releaseValue: () => setPreviousValue(null) };
}
