import {useEffect, useRef, useState} from 'react';
import {keepAwake} from '../../device/keepAwake';
import {shareFile} from '../../device/share';
import {
  type Exported,
  exportEverything,
  type ExportProgress,
} from '../../services/export';
import {showError} from '../../ui/Toast';

interface ExportState {
  progress?: ExportProgress;
  result?: Exported;
  error?: unknown;
}

/** Runs an export and hands it to the share sheet. Leaving the screen cancels it. */
export const useExport = () => {
  const [state, setState] = useState<ExportState>({});
  const control = useRef<AbortController>(null);
  useEffect(() => () => control.current?.abort(), []);

  const share = ({file}: Exported) => shareFile(file).catch(showError);

  const start = async () => {
    control.current = new AbortController();
    const {signal} = control.current;
    const show = (next: ExportState) => signal.aborted || setState(next);
    const letSleep = keepAwake();
    show({progress: {done: 0, count: 0}});
    await exportEverything({signal, onProgress: progress => show({progress})})
      .finally(letSleep)
      .then(
        result => {
          show({result});
          return signal.aborted ? undefined : share(result);
        },
        error => show({error}),
      );
  };

  const cancel = () => {
    control.current?.abort();
    setState({});
  };

  return {...state, start, cancel, share};
};
