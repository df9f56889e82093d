import {cutEdits, cutTrack} from '@sailtrack/core/privacy';
import type {Track} from '@sailtrack/core/track';
import xor from 'lodash/xor';
import {type FC, useMemo, useState} from 'react';
import {LoadedSail} from '../../components/sails/LoadedSail';
import {EndSwitch} from '../../components/sharing/EndSwitch';
import {useFoundEnds} from '../../components/sharing/useFoundEnds';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {useSail} from '../../services/library';
import {
  coverOf,
  findEnds,
  type SailEnds,
  useSailCut,
} from '../../services/privacy';
import type {SailEntry} from '../../store/sails';
import {useTheme} from '../../theme';
import {Column} from '../../ui/Layout';
import {Notice} from '../../ui/Notice';
import {Empty} from '../../ui/states/Empty';
import {Loaded} from '../../ui/states/Loaded';
import {messages} from './messages';
import {Studio} from './Studio';
import {useCardContent} from './useCardContent';

interface CutSailProps {
  title: string;
  cut: NonNullable<ReturnType<typeof useSailCut>>;
  ends: SailEnds;
}

const CutSail: FC<CutSailProps> = ({title, cut, ends}) => {
  const text = useText();
  const night = useTheme().name === 'night';
  const [uncovered, setUncovered] = useState(false);
  const [shownIds, setShownIds] = useState<string[]>([]);
  const {visible, edits, cutsEnds} = useMemo(() => {
    const chosen = ends.exposed.filter(({id}) => !shownIds.includes(id));
    const {hidden} = coverOf(ends, chosen);
    const track = cutTrack(cut.visible, hidden);
    return {
      visible: track,
      edits: cutEdits(cut.edits, track, hidden),
      cutsEnds: chosen.length > 0,
    };
  }, [cut, ends, shownIds]);
  const sail = useCardContent(title, visible, edits);

  if (!cut.complete) {
    return (
      <Empty icon="shield-home-outline" text={text(messages.cutPending)} />
    );
  }
  if (!sail) {
    const showAll = {
      label: text(messages.showWhole),
      onPress: () => setShownIds(ends.exposed.map(({id}) => id)),
    };
    return cutsEnds && cut.visible.length > 0 ? (
      <Empty
        icon="shield-home-outline"
        text={text(messages.tooShort)}
        action={showAll}
      />
    ) : (
      <Empty icon="shield-home-outline" text={text(messages.allHidden)} />
    );
  }
  if (night && !uncovered) {
    return (
      <Empty
        icon="eye-off-outline"
        text={text(messages.covered)}
        action={{
          label: text(messages.uncover),
          onPress: () => setUncovered(true),
        }}
      />
    );
  }
  return (
    <>
      {cut.by && (
        <Notice
          icon="shield-home-outline"
          text={text(messages[`cut.${cut.by}`])}
        />
      )}
      <Studio sail={sail}>
        {ends.exposed.length > 0 && (
          <Column padded gap={8}>
            {ends.exposed.map(end => (
              <EndSwitch
                key={end.id}
                {...{ends, end}}
                hidden={!shownIds.includes(end.id)}
                onChange={() => setShownIds(xor(shownIds, [end.id]))}
              />
            ))}
          </Column>
        )}
      </Studio>
    </>
  );
};

interface OwnSailProps {
  entry: SailEntry;
  track: Track;
}

/** The ends are looked for once, so that a sail that is read again keeps the sailor's choices. */
const OwnSail: FC<OwnSailProps> = ({entry, track}) => {
  const cut = useSailCut(entry, track);
  const look = () => findEnds(track, entry.trim, 'now');
  const [search, setSearch] = useState(look);
  const {ends, error} = useFoundEnds(search);
  return (
    <Loaded query={{data: ends, error, refetch: () => setSearch(look())}}>
      {found => cut && <CutSail title={entry.title} cut={cut} ends={found} />}
    </Loaded>
  );
};

interface SharePhotoProps {
  sailId: string;
}

export const SharePhoto: FC<SharePhotoProps> = ({sailId}) => {
  const state = useSail(sailId);
  const {entry} = state;
  useTopBar(useText()(messages.title));
  return (
    <LoadedSail state={state}>
      {({track}) =>
        entry && (
          <OwnSail
            key={JSON.stringify(entry.trim)}
            entry={entry}
            track={track}
          />
        )
      }
    </LoadedSail>
  );
};
