import type {RaceReplay} from '@sailtrack/core/api/live';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import type {Failure} from '../../client';
import {messages as fleetMessages} from '../../components/fleet/messages';
import {AsSailed} from '../../components/sails/AsSailed';
import {useText} from '../../locale/text';
import {type Entry, useFleet} from '../../services/fleet';
import {themedSheet} from '../../theme';
import {Icon} from '../../ui/icons/Icon';
import {Empty} from '../../ui/states/Empty';
import {Failed} from '../../ui/states/Failed';
import {Text} from '../../ui/Text';
import {Comparison} from './Comparison';
import {messages} from './messages';
import {Remarks} from './Remarks';

interface ComparingProps {
  /** `undefined` until they are here, and `share` says how far that has got. */
  entries: Entry[] | undefined;
  share: number;
  failures?: Failure[];
  withdrawn?: number;
  reload: () => void;
  /** Of an event, whose own course and standings then show. */
  replay?: RaceReplay;
}

/** Of the bar; the rest is the comparison's. */
const LOADING_SHARE = 0.3;

const useSheet = themedSheet(({colors}) => ({
  middle: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 14},
  way: {width: 220, height: 4, backgroundColor: colors.divider},
  bar: {flex: 1, backgroundColor: colors.accent},
}));

const Progress: FC<{label: string; share: number}> = ({label, share}) => {
  const sheet = useSheet();
  const percent = Math.round(share * 100);
  return (
    <View style={sheet.middle}>
      <Icon name="sail-boat" size={48} color="outline" />
      <Text>{label}</Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        style={sheet.way}>
        <View style={[sheet.bar, {width: `${percent}%`}]} />
      </View>
    </View>
  );
};

/** The comparison of some boats, or how far it has got, or why there is none. */
export const Comparing: FC<ComparingProps> = ({
  entries,
  share,
  failures = [],
  withdrawn = 0,
  reload,
  replay,
}) => {
  const text = useText();
  const [windAnswerDeg, onWind] = useState<number>();
  const {fleet, error, ...work} = useFleet(entries, windAnswerDeg);

  if (!entries) {
    return (
      <Progress label={text(messages.loading)} share={share * LOADING_SHARE} />
    );
  }
  if (error || (entries.length < 2 && failures.length > 0)) {
    return <Failed error={error ?? failures[0]} onRetry={reload} />;
  }
  if (entries.length === 0) {
    return <Empty icon="sail-boat" text={text(messages.none)} />;
  }
  if (!fleet) {
    return (
      <Progress
        label={text(fleetMessages.comparing, {count: entries.length})}
        share={LOADING_SHARE + work.share * (1 - LOADING_SHARE)}
      />
    );
  }
  return (
    <AsSailed track={entries[0].track}>
      <Comparison {...{fleet, entries, replay}}>
        <Remarks
          {...{fleet, withdrawn, reload, onWind}}
          isWindPicked={windAnswerDeg !== undefined}
          isAlone={entries.length === 1}
          unreached={failures.length}
        />
      </Comparison>
    </AsSailed>
  );
};
