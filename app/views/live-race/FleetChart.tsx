import type {RaceEvent} from '@sailtrack/core/api/events';
import type {FleetBoat, LiveStanding} from '@sailtrack/core/api/live';
import {boundsOf, steadyBounds} from '@sailtrack/core/chart';
import {layoutBuoys} from '@sailtrack/core/race';
import {type FC, useState} from 'react';
import {StyleSheet} from 'react-native';
import {ChartMap} from '../../components/map';
import {useCourseDrawing} from '../../components/race/useCourseDrawing';
import {useText} from '../../locale/text';
import {IconButton} from '../../ui/IconButton';
import {Column} from '../../ui/Layout';
import {GlidingBoats} from './GlidingBoats';
import {messages} from './messages';

interface FleetChartProps {
  event: RaceEvent;
  boats: FleetBoat[];
  standings: LiveStanding[];
}

const sheet = StyleSheet.create({
  showAll: {position: 'absolute', top: 12, right: 12},
});

const cameraOn = (event: RaceEvent, boats: FleetBoat[]) => {
  const afloat = boats.flatMap(({lat, lon, noSignal}) =>
    lat === null || lon === null || noSignal ? [] : {lat, lon},
  );
  const bounds = boundsOf([...layoutBuoys(event), ...afloat]);
  return bounds && {bounds: steadyBounds(bounds)};
};

/** Keeps the course and the fleet in view, until the viewer moves the chart. */
export const FleetChart: FC<FleetChartProps> = ({event, boats, standings}) => {
  const text = useText();
  const {lines, markers} = useCourseDrawing(event);
  const [isFollowing, setFollowing] = useState(true);
  return (
    <Column grow>
      <ChartMap
        name={text(messages.chart)}
        camera={isFollowing ? cameraOn(event, boats) : null}
        lines={lines}
        markers={markers}
        onPan={() => setFollowing(false)}>
        <GlidingBoats boats={boats} standings={standings} />
      </ChartMap>
      {!isFollowing && (
        <IconButton
          floating
          icon="fit-to-screen-outline"
          label={text(messages.showAll)}
          onPress={() => setFollowing(true)}
          style={sheet.showAll}
        />
      )}
    </Column>
  );
};
