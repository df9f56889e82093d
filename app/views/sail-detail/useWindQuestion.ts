import {
  type AnalysedSail,
  analyseSail,
  type WindChoice,
  windQuestion,
} from '@sailtrack/core/analysis';
import sortBy from 'lodash/sortBy';
import {useEffect, useMemo, useState} from 'react';
import {rosePoint} from '../../components/wind/rose';
import {selectMyBoat} from '../../services/boats';
import {editSail, loadTrack, selectMySails} from '../../services/library';
import type {SailEntry} from '../../store/sails';
import {store, useStoreState} from '../../store/store';
import {showError} from '../../ui/Toast';

export interface OpenQuestion {
  /** From west to east, as on the chart, so that a hint that comes late moves nothing under a finger. */
  choices: WindChoice[];
  /** What the boat's class and its other days point to, if they do. */
  likelier: WindChoice | null;
  answer: (choice: WindChoice) => void;
}

const OTHER_DAYS = 3;

/** The boat's latest sails with a wind. A track that can't be had is only a hint fewer. */
const loadOtherDays = async (sailId: string, boatId: string) => {
  const entries = selectMySails(store.getState())
    .filter(sail => sail.boatId === boatId && sail.id !== sailId && sail.tacks)
    .slice(0, OTHER_DAYS);
  const days = await Promise.all(
    entries.map(entry =>
      loadTrack(entry).then(
        track => analyseSail(track, entry),
        () => null,
      ),
    ),
  );
  return days.filter(day => day !== null);
};

/** Which of two winds blew. Only a sail's owner is asked. */
export const useWindQuestion = (
  analysed: AnalysedSail,
  entry: SailEntry | null,
): OpenQuestion | null => {
  const askedId = analysed.candidates.length > 0 ? entry?.id : undefined;
  const boatId = entry?.boatId ?? null;
  const boatClass = useStoreState(
    state => selectMyBoat(state, boatId)?.className,
  );
  const [loaded, setLoaded] = useState<{
    boatId: string;
    days: AnalysedSail[];
  }>();
  const otherDays = loaded?.boatId === boatId ? loaded.days : undefined;

  useEffect(() => {
    if (askedId && boatId) {
      void loadOtherDays(askedId, boatId).then(days =>
        setLoaded({boatId, days}),
      );
    }
  }, [askedId, boatId]);

  return useMemo(() => {
    const question = windQuestion(analysed, {boatClass, otherDays});
    return question && askedId
      ? {
          choices: sortBy(
            question.choices,
            ({fromDeg}) => rosePoint(fromDeg, 1).x,
          ),
          likelier: question.favoured ? question.choices[0] : null,
          answer: ({answerDeg}) =>
            void editSail(askedId, {windAnswerDeg: answerDeg}).catch(showError),
        }
      : null;
  }, [analysed, askedId, boatClass, otherDays]);
};
