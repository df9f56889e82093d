import type {AnalysedSail, SailEdits} from '@sailtrack/core/analysis';
import {MAX_MARKED_RACES, MAX_ROUNDINGS} from '@sailtrack/core/limits';
import {bestOf} from '@sailtrack/core/maths';
import type {Track} from '@sailtrack/core/track';
import {useFormikContext} from 'formik';
import {type FC, useState} from 'react';
import {raceName} from '../../components/sails/raceNames';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import type {Action} from '../../ui/actions';
import {rangeOf} from '../../ui/charts/playhead';
import {ChipBar} from '../../ui/ChipBar';
import {IconButton} from '../../ui/IconButton';
import {Column, Row} from '../../ui/Layout';
import {Empty} from '../../ui/states/Empty';
import {showToast} from '../../ui/Toast';
import {
  type Corrections,
  type Draft,
  isCorrected,
  newDraft,
  readingsOf,
  roomFor,
  withDraft,
  withRounding,
} from './drafts';
import {messages} from './messages';
import {MomentEditor} from './MomentEditor';

export interface RaceListProps {
  /** Both on the corrected clock. */
  track: Track;
  edits: SailEdits;
  analysed: AnalysedSail;
  atMs?: number;
}

const nearestTo = (drafts: Draft[], t: number) =>
  bestOf(
    drafts.flatMap(({times}, race) =>
      times.map((_, moment) => ({race, moment})),
    ),
    ({race, moment}) => -Math.abs(drafts[race].times[moment] - t),
  ) ?? {race: 0, moment: 0};

/** A tab for each race, and what can be done to the one that is open. */
export const RaceList: FC<RaceListProps> = ({
  track,
  edits,
  analysed,
  atMs = 0,
}) => {
  const text = useText();
  const format = useFormat();
  const {values, setValues} = useFormikContext<Corrections>();
  const {drafts} = values;
  const [{race, moment}, choose] = useState(() => nearestTo(drafts, atMs));
  const day = rangeOf(analysed.startedAt, analysed.endedAt);
  const readings = readingsOf(track, edits);
  const draft: Draft | undefined = drafts[race];

  const show = (next: Corrections, t: number) => {
    void setValues(next, false);
    choose(nearestTo(next.drafts, t));
  };
  const change = (changed: Draft, chosen = 0, index = race) => {
    const next = withDraft(values, index, changed);
    void setValues(next, false);
    choose({race: next.drafts.indexOf(changed), moment: chosen});
  };

  const added = drafts.length < MAX_MARKED_RACES && newDraft(values, day);
  const add = {
    label: text(messages.add),
    onPress: () => added && change(added, 0, drafts.length),
  };
  if (!draft) {
    return (
      <Empty
        icon="flag-outline"
        text={text(messages.none)}
        action={added ? add : undefined}
      />
    );
  }

  const {times} = draft;
  const undo = {
    label: text(messages.undo),
    onPress: () => show(readings.undone(values, draft), times[0]),
  };
  const leg = Math.min(moment, times.length - 2);
  const longer = times.length - 2 < MAX_ROUNDINGS && withRounding(draft, leg);
  const findMarks = () => {
    const found = readings.fromGun(values, draft);
    return found ? change(found) : showToast(text(messages.noMarks));
  };
  const actions: (Action | false | null)[] = [
    moment === 0 && {label: text(messages.findMarks), onPress: findMarks},
    longer && {
      label: text(messages.addMark),
      onPress: () => change(longer, leg + 1),
    },
    moment > 0 &&
      moment < times.length - 1 && {
        label: text(messages.removeMark),
        onPress: () =>
          change(
            {...draft, times: times.filter((_, i) => i !== moment)},
            moment - 1,
          ),
      },
    {
      label: text(messages.notARace),
      onPress: () => change({...draft, isRace: false}),
    },
    isCorrected(values, draft) && undo,
  ];
  const races = drafts.filter(({isRace}) => isRace);

  return (
    <Column grow gap={0}>
      <Row gap={0}>
        <Column grow>
          <ChipBar
            tabs
            label={text(messages.title)}
            choices={drafts.map((each, value) => ({
              value,
              label: each.isRace
                ? raceName(text, races.indexOf(each))
                : text(messages.dropped, {time: format.time(each.times[0])}),
            }))}
            value={race}
            onChange={chosen => choose({race: chosen, moment: 0})}
          />
        </Column>
        {added && <IconButton icon="plus" {...add} />}
      </Row>
      {draft.isRace ? (
        <MomentEditor
          {...{analysed, times, moment}}
          room={roomFor(values, draft, moment, day)}
          actions={actions.filter(action => !!action)}
          onChoose={chosen => choose({race, moment: chosen})}
          onMove={t =>
            change(
              {
                ...draft,
                times: times.map((former, i) => (i === moment ? t : former)),
                gunEntered: draft.gunEntered || moment === 0,
              },
              moment,
            )
          }
        />
      ) : (
        <Empty
          icon="flag-off-outline"
          text={text(messages.droppedText, {
            from: format.time(times[0]),
            to: format.time(times[times.length - 1]),
          })}
          action={undo}
        />
      )}
    </Column>
  );
};
