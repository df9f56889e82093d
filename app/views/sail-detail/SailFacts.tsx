import {skipToken} from '@reduxjs/toolkit/query';
import type {Sail} from '@sailtrack/core/api/sails';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {BoatRow} from '../../components/boats/BoatRow';
import {EventRow} from '../../components/race/EventRow';
import {VISIBILITY_ICONS} from '../../components/sharing/VisibilityField';
import {messages as visibilityMessages} from '../../components/sharing/VisibilityField.messages';
import {SailSyncBadge} from '../../components/sync/SyncBadge';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {selectMyBoat} from '../../services/boats';
import {useBoatQuery} from '../../store/boatsApi';
import {useEventQuery} from '../../store/eventsApi';
import type {SailEntry} from '../../store/sails';
import {useStoreState} from '../../store/store';
import {GUTTER} from '../../theme';
import {Chip} from '../../ui/Chip';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';

interface SailFactsProps {
  sail: Sail | SailEntry;
  startedAt: string;
}

const sheet = StyleSheet.create({
  line: {flexWrap: 'wrap', paddingHorizontal: GUTTER, paddingVertical: 8},
});

/** When it was sailed, on which boat and in which event. One that can't be had is left out. */
export const SailFacts: FC<SailFactsProps> = ({sail, startedAt}) => {
  const text = useText();
  const format = useFormat();
  const {open} = useNavigation();
  const {boatId, eventId, sailNumber} = sail;
  const myBoat = useStoreState(state => selectMyBoat(state, boatId));
  const {currentData: othersBoat} = useBoatQuery(
    boatId && !myBoat ? boatId : skipToken,
  );
  const {currentData: event} = useEventQuery(eventId ?? skipToken);
  const boat = myBoat ?? othersBoat;
  const mine = 'sample' in sail;

  return (
    <>
      <Row gap={6} style={sheet.line}>
        <Text variant="caption">{format.localDateTime(startedAt)}</Text>
        {!boat && !!sailNumber && <Chip icon="sail-boat" label={sailNumber} />}
        {mine && (
          <Chip
            icon={VISIBILITY_ICONS[sail.visibility]}
            label={text(visibilityMessages[sail.visibility])}
          />
        )}
        {mine && <SailSyncBadge sailId={sail.id} />}
      </Row>
      {boatId && boat && (
        <BoatRow
          // Under the number that she wore that day.
          boat={{...boat, sailNumber: sailNumber ?? boat.sailNumber}}
          // Another's boat is shown on her owner's profile.
          onPress={() =>
            myBoat
              ? open('Boat', {boatId})
              : open('Sailor', {userId: boat.ownerId})
          }
        />
      )}
      {event && <EventRow event={event} />}
    </>
  );
};
