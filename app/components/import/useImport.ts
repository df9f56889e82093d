import {TrackFileError} from '@sailtrack/core/formats';
import {useEffect, useRef, useState} from 'react';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {sailIdsOf, selectFleetDays} from '../../services/fleet';
import {
  importDocuments,
  type ImportOutcome,
  type ImportStage,
  pickDocuments,
} from '../../services/import';
import {store} from '../../store/store';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {showError, showToast} from '../../ui/Toast';
import type {ImportProgressProps} from './ImportProgress';
import {messages, trackFileMessages} from './messages';
import {useClockQuestion} from './useClockQuestion';

/** Picks track files, imports them, says how that went, and opens the sail or the comparison. */
export const useImport = ({toCompare = false} = {}) => {
  const text = useText();
  const {open} = useNavigation();
  const {choose, confirm} = useDialogs();
  const askClock = useClockQuestion();
  const [progress, setProgress] = useState<ImportProgressProps | null>(null);
  const underWay = useRef<AbortController>(null);
  useEffect(() => () => underWay.current?.abort(), []);

  const causeOf = (error: unknown) =>
    error instanceof TrackFileError
      ? text(trackFileMessages[error.code], error.values)
      : text(messages.unreadable);

  const listSkipped = ({mine, others, skipped}: ImportOutcome) =>
    confirm(
      skipped.length === 1 && mine.length + others.length === 0
        ? {
            title: text(messages.failed, {name: skipped[0].fileName}),
            message: causeOf(skipped[0].error),
          }
        : {
            title: text(messages.skipped, {count: skipped.length}),
            message: skipped
              .map(({fileName, error}) => `${fileName}\n${causeOf(error)}`)
              .join('\n\n'),
          },
    );

  const announce = ({mine, others}: ImportOutcome) => {
    const added = mine.filter(({known}) => !known);
    if (added.some(({sail}) => sail.trim)) {
      showToast(text(messages.addedAndTrimmed, {count: added.length}));
    } else if (added.length > 0 && mine.length > 1) {
      showToast(text(messages.added, {count: added.length}));
    } else if (added.length + others.length === 0 && mine.length > 0) {
      showToast(text(messages.known, {count: mine.length}));
    }
  };

  const show = ({mine, others}: ImportOutcome) => {
    const day = selectFleetDays(store.getState()).find(({boats}) =>
      boats.some(boat => others.some(({id}) => id === boat.id)),
    );
    if (day) {
      void open('Compare', {sailIds: sailIdsOf(day)});
    } else if (mine.length === 1) {
      void open('SailDetail', {sailId: mine[0].sail.id});
    }
  };

  const askMine = (boats: string[]) =>
    choose({
      title: text(messages['mine.question']),
      choices: [
        {
          value: null,
          label: text(messages['mine.none']),
          hint: text(messages['mine.hint']),
        },
        ...boats.map(name => ({value: name, label: name})),
      ],
    });

  const importFiles = async () => {
    const documents = !progress && (await pickDocuments().catch(showError));
    if (!documents || documents.length === 0) {
      return;
    }
    const control = (underWay.current = new AbortController());
    const {signal} = control;
    const onProgress = (stage: ImportStage) =>
      setProgress({...stage, onCancel: () => control.abort()});
    onProgress({name: documents[0].name, share: 0});
    const outcome = await importDocuments(documents, {
      toCompare,
      onProgress,
      askMine: boats => {
        setProgress(null);
        return askMine(boats);
      },
      askClock: (outing, doubt) => {
        setProgress(null);
        return askClock(outing, doubt);
      },
      signal,
    }).catch(showError);
    setProgress(null);
    if (outcome && !signal.aborted) {
      await (outcome.skipped.length > 0 && listSkipped(outcome));
      announce(outcome);
      show(outcome);
    }
  };

  return {progress, importFiles};
};
