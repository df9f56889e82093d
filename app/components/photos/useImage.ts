import {useEffect, useState} from 'react';
import {fileUri} from '../../device/files';
import {photoKind} from '../../device/photoSource';
import {useRecheck} from '../../store/useRecheck';

/** The `Image` props for a link, a picked photo or a kept file, and whether it failed to load. */
export const useImage = (source: string | null) => {
  const kept = source !== null && photoKind(source) === 'kept';
  const [found, setFound] = useState<{source: string; uri: string}>();
  const [failedSource, setFailedSource] = useState<string | null>();

  useEffect(() => {
    if (kept) {
      fileUri(source).then(
        uri => setFound({source, uri}),
        () => setFailedSource(source),
      );
    }
  }, [kept, source]);

  useRecheck(() => setFailedSource(undefined));

  const uri = kept ? found?.source === source && found.uri : source;
  const failed = failedSource === source;
  return {
    failed,
    image:
      uri && !failed
        ? {source: {uri}, onError: () => setFailedSource(source)}
        : null,
  };
};
