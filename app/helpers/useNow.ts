import {useEffect, useState} from 'react';

/** The clock's time, read afresh at each render. The component renders at least every `periodMs`. */
export const useNow = (periodMs: number) => {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks(ticks => ticks + 1), periodMs);
    return () => clearInterval(timer);
  }, [periodMs]);
  return Date.now();
};
