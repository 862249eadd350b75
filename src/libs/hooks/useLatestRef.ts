import { useLayoutEffect, useRef, type RefObject } from 'react';

/** Gives a stable callback access to the `value` of the last render. */
export function useLatestRef<T>(value: T): RefObject<T> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
