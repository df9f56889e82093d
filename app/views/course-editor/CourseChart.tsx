import {boundsOf} from '@sailtrack/core/chart';
import type {LatLon} from '@sailtrack/core/geo';
import {type FC, useState} from 'react';
import {StyleSheet} from 'react-native';
import {LocationNotice} from '../../components/gps/LocationNotice';
import {type CameraGoal, ChartMap, type MapMarker} from '../../components/map';
import {type CoursePart, laidBuoys} from '../../components/race/courseParts';
import {messages as raceMessages} from '../../components/race/messages';
import {usePartsDrawing} from '../../components/race/useCourseDrawing';
import {useText} from '../../locale/text';
import {useGps} from '../../services/gps';
import {selectLastPosition} from '../../store/lastPosition';
import {useStoreState} from '../../store/store';
import {useChartColors} from '../../theme/chartColors';
import {Column} from '../../ui/Layout';
import {Notice} from '../../ui/Notice';
import {showToast} from '../../ui/Toast';
import type {Draft} from './draft';
import {messages} from './messages';
import {buoyName, partName} from './names';

interface CourseChartProps {
  draft: Draft;
  onPlace: (position: LatLon) => void;
}

const sheet = StyleSheet.create({
  hint: {minHeight: 54, justifyContent: 'center'},
});

const cameraOn = (
  parts: CoursePart[],
  also: LatLon[] = [],
): CameraGoal | null => {
  const bounds = boundsOf([...parts.flatMap(laidBuoys), ...also]);
  return bounds && {bounds};
};

/** Places the chosen buoy: where the chart is tapped, or where the phone is. */
export const CourseChart: FC<CourseChartProps> = ({
  draft: {parts, slot},
  onPlace,
}) => {
  const text = useText();
  const {ownBoat} = useChartColors();
  const {fix, access} = useGps();
  const {lines, markers} = usePartsDrawing(parts);
  const lastPosition = useStoreState(selectLastPosition);
  const [camera, setCamera] = useState(
    cameraOn(parts) ?? (lastPosition && {center: lastPosition}),
  );
  const [wantsGps, setWantsGps] = useState(false);
  const own: MapMarker[] = fix
    ? [{id: 'own', position: fix, color: ownBoat, shape: 'ring'}]
    : [];

  const placeHere = () => {
    setWantsGps(true);
    if (fix) {
      onPlace(fix);
      setCamera(cameraOn(parts, [fix]));
    } else if (access === 'granted') {
      showToast(text(messages.noFix));
    }
  };

  return (
    <Column grow gap={0}>
      <ChartMap
        name={text(raceMessages.course)}
        camera={camera}
        lines={lines}
        markers={[...own, ...markers]}
        onPress={onPlace}
      />
      {wantsGps && <LocationNotice />}
      <Column style={sheet.hint}>
        {slot ? (
          <Notice
            icon="gesture-tap"
            text={text(messages.hint, {
              part: partName(text, parts[slot[0]], slot[0]),
              buoy: buoyName(text, parts[slot[0]], slot[1]),
            })}
            action={{label: text(messages.here), onPress: placeHere}}
          />
        ) : (
          <Notice text={text(messages.pickHint)} />
        )}
      </Column>
    </Column>
  );
};
