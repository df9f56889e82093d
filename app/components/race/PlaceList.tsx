import type {FC} from 'react';
import {FlatList} from 'react-native';
import {useText} from '../../locale/text';
import {GUTTER, themedSheet} from '../../theme';
import {Column, Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import type {Following} from '../replay/FleetChart';
import {messages} from './messages';
import {PlaceRow} from './PlaceRow';
import type {Place} from './usePlaceRows';

interface PlaceListProps extends Following {
  places: Place[];
  official: boolean;
  /** Beside the heading. */
  aside?: string;
  emptyText?: string;
}

const useSheet = themedSheet(({colors}) => ({
  head: {
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    backgroundColor: colors.surface,
  },
  aside: {fontSize: 16},
  empty: {padding: GUTTER},
}));

/** The standings under a fleet's chart. */
export const PlaceList: FC<PlaceListProps> = ({
  places,
  official,
  aside,
  emptyText,
  followedId,
  onFollow,
}) => {
  const sheet = useSheet();
  const title = useText()(official ? messages.official : messages.onTheWater);
  return (
    <Column grow gap={0}>
      <Row gap={8} style={sheet.head}>
        <Text variant="caption" grow>
          {title}
        </Text>
        {!!aside && (
          <Text variant="figure" style={sheet.aside}>
            {aside}
          </Text>
        )}
      </Row>
      {places.length === 0 ? (
        <Text centered style={sheet.empty}>
          {emptyText}
        </Text>
      ) : (
        <FlatList
          role="list"
          aria-label={title}
          tabIndex={0}
          data={places}
          windowSize={3}
          keyExtractor={({boatId}) => boatId}
          renderItem={({item}) => (
            <PlaceRow
              {...item}
              followed={item.boatId === followedId}
              onFollow={onFollow}
            />
          )}
        />
      )}
    </Column>
  );
};
