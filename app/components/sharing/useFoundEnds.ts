import {useEffect, useState} from 'react';
import type {SailEnds} from '../../services/privacy';

/** `undefined` until they are found. */
export const useFoundEnds = (search: Promise<SailEnds> | null) => {
  const [found, setFound] = useState<{
    search: unknown;
    ends?: SailEnds;
    error?: unknown;
  }>();
  useEffect(() => {
    let wanted = true;
    search?.then(
      ends => wanted && setFound({search, ends}),
      error => wanted && setFound({search, error}),
    );
    return () => void (wanted = false);
  }, [search]);
  return found?.search === search ? found : {ends: undefined, error: undefined};
};
