import type {FC} from 'react';
import {View} from 'react-native';
import {FINISH_ICON} from '../../components/sails/raceMarks';
import {RADIUS, themedSheet} from '../../theme';
import {MarkHead} from '../../ui/charts/TimeMarks';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';

interface PlacesProps {
  /** At each mark, and then at the finish if the boat got there. */
  places: number[];
  markNumbers: number[];
  /** The same in words. */
  label: string;
}

/** From the best of the places down to the worst, and at most for one place. */
const DROP = {all: 36, place: 12};

const useSheet = themedSheet(({colors}) => ({
  places: {alignItems: 'stretch'},
  mark: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  place: {fontSize: 20},
}));

/** A boat's place at each mark, higher where it was better. */
export const Places: FC<PlacesProps> = ({places, markNumbers, label}) => {
  const sheet = useSheet();
  const best = Math.min(...places);
  const step = Math.min(DROP.place, DROP.all / (Math.max(...places) - best));
  return (
    <Row accessible role="img" aria-label={label} gap={2} style={sheet.places}>
      {places.map((place, index) => (
        <View key={index} style={sheet.mark}>
          <MarkHead head={markNumbers[index] ?? FINISH_ICON} />
          <Text
            variant="figure"
            style={[sheet.place, {marginTop: 4 + (place - best) * step}]}>
            {place}
          </Text>
        </View>
      ))}
    </Row>
  );
};
