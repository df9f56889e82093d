import type {ReactNode} from 'react';
import {Failed} from './Failed';
import {Loading} from './Loading';

interface LoadedProps<Data> {
  query: {data?: Data; error?: unknown; refetch?: () => unknown};
  children: (data: Data) => ReactNode;
}

/** A query's data, or its loading or error state. */
export const Loaded = <Data,>({
  query: {data, error, refetch},
  children,
}: LoadedProps<Data>) => {
  if (data !== undefined) {
    return children(data);
  }
  return error ? <Failed error={error} onRetry={refetch} /> : <Loading />;
};
