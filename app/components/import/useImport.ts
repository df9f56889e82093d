import {type Refusal, TrackFileError} from '@sailtrack/core/formats';
import {useState} from 'react';
import {errorText} from '../../locale/errorText';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {
  importDocument,
  type Imported,
  pickDocument,
} from '../../services/import';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {showError, showToast} from '../../ui/Toast';
import type {ImportProgressProps} from './ImportProgress';
import {messages, trackFileMessages} from './messages';
import {useClockQuestion} from './useClockQuestion';

const MAX_NAMED_FILES = 10;

/** Picks a track file, imports it, and says how that went. */
export const useImport = () => {
  const text = useText();
  const {open} = useNavigation();
  const {confirm} = useDialogs();
  const askClock = useClockQuestion();
  const [progress, setProgress] = useState<ImportProgressProps | null>(null);

  const causeOf = ({code, values}: TrackFileError) =>
    text(trackFileMessages[code], values);

  const report = async (imported: Imported[], skipped: Refusal[]) => {
    if (imported.length === 0) {
      return;
    }
    if (skipped.length > 0) {
      await confirm({
        title: text(messages.skipped, {count: skipped.length}),
        message: skipped
          .slice(0, MAX_NAMED_FILES)
          .map(({fileName, error}) => `${fileName}\n${causeOf(error)}`)
          .join('\n\n'),
      });
    }
    const added = imported.filter(({known}) => !known);
    if (added.length === 0) {
      showToast(text(messages.known, {count: imported.length}));
    } else if (added.some(({sail}) => sail.trim)) {
      showToast(text(messages.addedAndTrimmed, {count: added.length}));
    } else if (imported.length > 1) {
      showToast(text(messages.added, {count: added.length}));
    }
    if (imported.length === 1) {
      void open('SailDetail', {sailId: imported[0].sail.id});
    }
  };

  const explain = (name: string, error: unknown) =>
    confirm({
      title: text(messages.failed, {name}),
      message:
        error instanceof TrackFileError ? causeOf(error) : errorText(error),
    });

  const importFile = async () => {
    const document = !progress && (await pickDocument().catch(showError));
    if (!document) {
      return;
    }
    const {name} = document;
    const control = new AbortController();
    const {signal} = control;
    const onProgress = (share: number) =>
      setProgress({name, share, onCancel: () => control.abort()});
    onProgress(0);
    const skipped: Refusal[] = [];
    await importDocument(document, {
      onProgress,
      onSkipped: refusal => skipped.push(refusal),
      askClock: async (outing, doubt) => {
        setProgress(null);
        const answer = await askClock(outing, doubt);
        onProgress(1);
        return answer;
      },
      signal,
    }).then(
      imported => signal.aborted || void report(imported, skipped),
      error => signal.aborted || void explain(name, error),
    );
    setProgress(null);
  };

  return {progress, importFile};
};
