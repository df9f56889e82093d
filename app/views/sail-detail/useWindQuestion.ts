import {
  type AnalysedSail,
  analyseSail,
  type WindChoice,
  windQuestion,
} from '@sailtrack/core/analysis';
import sortBy from 'lodash/sortBy';
import {useEffect, useMemo, useState} from 'react';
import {rosePoint} from '../../components/wind/rose';
import {useNavigation} from '../../navigation/useNavigation';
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
  /** Opens the wind's editor. `null` for a viewer, whose answer is not saved. */
  enter: (() => void) | null;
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

/**
 * Which of two winds blew. The owner's answer is saved. A viewer's only picks the reading on this
 * screen: the owner may never be asked, since the part that is hidden can be what settles it.
 */
export const useWindQuestion = (
  loaded: AnalysedSail,
  entry: SailEntry | null,
) => {
  const {open} = useNavigation();
  const [pickedDeg, setPickedDeg] = useState<number | null>(null);
  const picked = loaded.candidates.find(
    ({wind}) => wind?.fromDeg === pickedDeg,
  );
  const analysed = picked ?? loaded;
  const askedId = analysed.candidates.length > 0 ? entry?.id : undefined;
  const boatId = entry?.boatId ?? null;
  const boatClass = useStoreState(
    state => selectMyBoat(state, boatId)?.className,
  );
  const [known, setKnown] = useState<{
    boatId: string;
    days: AnalysedSail[];
  }>();
  const otherDays = known?.boatId === boatId ? known.days : undefined;

  useEffect(() => {
    if (askedId && boatId) {
      void loadOtherDays(askedId, boatId).then(days =>
        setKnown({boatId, days}),
      );
    }
  }, [askedId, boatId]);

  const question = useMemo((): OpenQuestion | null => {
    const asked = windQuestion(analysed, {boatClass, otherDays});
    return (
      asked && {
        choices: sortBy(asked.choices, ({fromDeg}) => rosePoint(fromDeg, 1).x),
        likelier: asked.favoured ? asked.choices[0] : null,
        answer: ({answerDeg, fromDeg}) =>
          askedId
            ? void editSail(askedId, {windAnswerDeg: answerDeg}).catch(
                showError,
              )
            : setPickedDeg(fromDeg),
        enter: askedId
          ? () => void open('EditSail', {sailId: askedId, windOnly: true})
          : null,
      }
    );
  }, [analysed, askedId, boatClass, open, otherDays]);

  return {analysed, question, askAgain: picked && (() => setPickedDeg(null))};
};
