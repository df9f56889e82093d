import {type FC, useState} from 'react';
import {View} from 'react-native';
import {PlaceRow} from '../../components/race/PlaceRow';
import type {Place} from '../../components/race/usePlaceRows';
import type {Following} from '../../components/replay/FleetChart';
import {useText} from '../../locale/text';
import {Button} from '../../ui/Button';
import type {Playhead} from '../../ui/charts/playhead';
import {Section} from '../../ui/forms/Section';
import {Text} from '../../ui/Text';
import {messages} from './messages';
import type {NamedBoat} from './useBoats';

export interface ListedBoats extends Following {
  boats: NamedBoat[];
  playhead: Playhead;
}

interface BoatListProps extends Omit<ListedBoats, 'playhead'> {
  title: string;
  aside?: string;
  places: Place[];
}

/** By the viewer's clock: at 60× a list that followed the playhead could not be read. */
export const REFRESH_MS = 500;
const LEADERS = 10;

/** The leaders and the boats being compared, and on request all the rest. A tap on one follows it. */
export const BoatList: FC<BoatListProps> = ({
  title,
  aside,
  places,
  boats,
  followedId,
  onFollow,
}) => {
  const text = useText();
  const [showsAll, setShowsAll] = useState(false);
  const drawn = new Map(boats.map(boat => [boat.id, boat]));
  const shown = places.filter(
    ({boatId}, index) =>
      showsAll ||
      index < LEADERS ||
      boatId === followedId ||
      drawn.get(boatId)?.featured,
  );
  return (
    <Section flush title={title} aside={<Text variant="caption">{aside}</Text>}>
      <View role="list" aria-label={title}>
        {shown.map(place => (
          <PlaceRow
            key={place.boatId}
            {...place}
            color={drawn.get(place.boatId)?.color}
            followed={place.boatId === followedId}
            onFollow={drawn.has(place.boatId) ? onFollow : undefined}
          />
        ))}
      </View>
      {shown.length < places.length && (
        <Button
          variant="plain"
          label={text(messages.showBoats, {count: places.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
};
