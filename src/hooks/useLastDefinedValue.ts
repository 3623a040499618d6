import { useEffect, useRef } from 'react';

/** Returns `value`, or its last defined value. */
export function useLastDefinedValue<Value>(value: Value | undefined): Value | undefined {
  const lastValueRef = useRef(value);
  useEffect(() => {
    lastValueRef.current = value ?? lastValueRef.current;
  });
  return value ?? lastValueRef.current;
}
