import type {LatLon} from '@sailtrack/core/geo';
import {
  HOME_ZONE_ID,
  withoutZone,
  withZone,
  type ZoneSettings,
} from '@sailtrack/core/privacy';
import {useFormikContext} from 'formik';
import {type FC, useMemo} from 'react';
import {useText} from '../../locale/text';
import {useGps} from '../../services/gps';
import {offsetAt} from '../../services/privacy';
import {Section} from '../../ui/forms/Section';
import {TextField} from '../../ui/forms/TextField';
import {ListRow} from '../../ui/lists/ListRow';
import {Notice} from '../../ui/Notice';
import {Text} from '../../ui/Text';
import {messages} from './messages';
import {RadiusStepper} from './RadiusStepper';
import type {ZoneCamera} from './useZoneCamera';
import {ZoneChart} from './ZoneChart';

export interface ZoneValues {
  name: string;
  center: LatLon | null;
  radiusM: number;
}

interface ZoneFieldsProps {
  me: ZoneSettings;
  id: string;
  camera: ZoneCamera;
  lastStart?: LatLon;
}

export const ZoneFields: FC<ZoneFieldsProps> = ({
  me,
  id,
  camera,
  lastStart,
}) => {
  const text = useText();
  const {values, setFieldValue, setStatus} = useFormikContext<ZoneValues>();
  const {center, radiusM} = values;
  const {fix} = useGps();
  const closeEnough = camera.isCloseEnough(radiusM);
  const account = useMemo(
    () =>
      center
        ? withZone(me, id, {
            center,
            radiusM,
            name: null,
            offset: offsetAt(me, center),
          })
        : withoutZone(me, id),
    [center, id, me, radiusM],
  );

  const moveTo = ({lat, lon}: LatLon) => {
    setStatus(undefined);
    void setFieldValue('center', {lat, lon});
  };
  const shortcut = (position: LatLon) => () => {
    camera.show({center: position, radiusM});
    moveTo(position);
  };
  const resize = (toM: number) => {
    if (center) {
      camera.show({center, radiusM: toM});
    }
    void setFieldValue('radiusM', toM);
  };
  const advice = center ? messages.preview : messages.pick;

  return (
    <>
      <ZoneChart
        {...{account, id, center}}
        {...camera.chart}
        onPress={closeEnough ? moveTo : camera.zoomIn}
      />
      <Notice
        icon="gesture-tap"
        text={text(closeEnough ? advice : messages.zoomIn)}
      />
      <Section>
        {id !== HOME_ZONE_ID && (
          <TextField name="name" label={text(messages.name)} />
        )}
        <RadiusStepper radiusM={radiusM} onChange={resize} />
        <Text variant="caption">{text(messages.explanation)}</Text>
      </Section>
      <Section flush>
        {lastStart && (
          <ListRow
            icon="sail-boat"
            title={text(messages.fromSail)}
            onPress={shortcut(lastStart)}
          />
        )}
        {fix && (
          <ListRow
            icon="crosshairs-gps"
            title={text(messages.fromGps)}
            onPress={shortcut(fix)}
          />
        )}
      </Section>
    </>
  );
};
