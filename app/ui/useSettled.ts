import {useEffect, useState} from 'react';

const PAUSE_MS = 250;

/** The value as it was when it last stopped changing: a search waits for a pause in the typing. */
export const useSettled = <Value>(value: Value, pauseMs = PAUSE_MS) => {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
};
