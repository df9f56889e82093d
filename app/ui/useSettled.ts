import {useEffect, useState} from 'react';

const PAUSE_MS = 250;

/** The value as it was when it last stopped changing: a search waits for a pause in the typing. */
export const useSettled = <Value>(value: Value) => {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
};
