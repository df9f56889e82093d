import {
  areaTileCount,
  boundsOfBox,
  MAX_AREA_TILES,
  visibleBox,
  type WorldBox,
} from '@sailtrack/core/chart';
import type {Bounds} from '@sailtrack/core/track';
import {type FC, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {type CameraGoal, ChartMap, type MapLine} from '../../components/map';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {saveArea} from '../../services/chartAreas';
import {selectChartAreas} from '../../store/chartAreas';
import {selectOnline} from '../../store/network';
import {useStoreState} from '../../store/store';
import {useChartColors} from '../../theme/chartColors';
import {Button} from '../../ui/Button';
import {Column} from '../../ui/Layout';
import {List} from '../../ui/lists/List';
import {Text} from '../../ui/Text';
import {showError} from '../../ui/Toast';
import {AreaRow} from './AreaRow';
import {messages} from './messages';
import {useAreaWords} from './useAreaWords';

const sheet = StyleSheet.create({chart: {height: '48%'}});

const outlineOf = ({west, south, east, north}: Bounds) => ({
  lat: [south, north, north, south, south],
  lon: [west, west, east, east, west],
});

interface ChartAreasProps {
  /** What the Chart was showing. */
  bounds?: Bounds;
}

export const ChartAreas: FC<ChartAreasProps> = ({bounds}) => {
  const text = useText();
  const words = useAreaWords();
  const {zone} = useChartColors();
  const online = useStoreState(selectOnline);
  const areas = useStoreState(selectChartAreas);
  const [goal, setGoal] = useState<CameraGoal | null>(bounds ? {bounds} : null);
  const [box, setBox] = useState<WorldBox>();
  const [savedBox, setSavedBox] = useState<WorldBox>();
  useTopBar(text(messages.title));

  const lines = useMemo(
    () =>
      areas.map((area): MapLine => ({
        points: outlineOf(area.bounds),
        color: zone,
        width: 2,
        dash: 'dashed',
      })),
    [areas, zone],
  );

  const tooLarge = !box || areaTileCount(box) > MAX_AREA_TILES;
  const hint = tooLarge
    ? text(messages.tooLarge)
    : text(messages.hint, {extent: words.extent(boundsOfBox(box))});

  const save = (chosen: WorldBox) => {
    setSavedBox(chosen);
    saveArea(boundsOfBox(chosen)).catch(error => {
      setSavedBox(undefined);
      showError(error);
    });
  };

  return (
    <>
      <ChartMap
        name={text(messages.picker)}
        camera={goal}
        lines={lines}
        onPan={() => setGoal(null)}
        onSettle={({viewport}) => setBox(visibleBox(viewport))}
        style={sheet.chart}
      />
      <Column padded gap={6}>
        <Button
          icon="download-outline"
          label={text(messages.save)}
          disabled={
            tooLarge || !online || (box === savedBox && areas.length > 0)
          }
          onPress={() => box && save(box)}
        />
        <Text variant="caption" centered>
          {online ? hint : text(messages.offline)}
        </Text>
      </Column>
      <List
        items={areas}
        empty={{icon: 'map-outline', text: text(messages.none)}}
        renderItem={({item}) => (
          <AreaRow area={item} onPress={() => setGoal({bounds: item.bounds})} />
        )}
      />
    </>
  );
};
