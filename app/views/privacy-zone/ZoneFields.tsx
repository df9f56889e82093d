import type {LatLon} from '@sailtrack/core/geo';
import type {ZoneSettings} from '@sailtrack/core/privacy';
import {outlineLines} from '@sailtrack/core/track';
import {useFormikContext} from 'formik';
import {type FC, useState} from 'react';
import {useText} from '../../locale/text';
import {useGps} from '../../services/gps';
import {useMySails} from '../../services/library';
import {selectLastPosition} from '../../store/lastPosition';
import {useStoreState} from '../../store/store';
import {Section} from '../../ui/forms/Section';
import {ListRow} from '../../ui/lists/ListRow';
import {Notice} from '../../ui/Notice';
import {Text} from '../../ui/Text';
import {messages} from './messages';
import {RadiusStepper} from './RadiusStepper';
import {ZoneChart} from './ZoneChart';

export const ZoneFields: FC = () => {
  const text = useText();
  const {values, errors, submitCount, setFieldValue} =
    useFormikContext<ZoneSettings>();
  const {fix} = useGps();
  const lastPosition = useStoreState(selectLastPosition);
  const lastSail = useMySails().sails.find(({sample}) => !sample);
  const lastStart = lastSail && outlineLines(lastSail.outline)[0]?.[0];
  const [focus, setFocus] = useState(
    values.privacyCenter ?? lastStart ?? lastPosition,
  );
  const missing = submitCount > 0 && !!errors.privacyCenter;

  const moveTo = ({lat, lon}: LatLon) =>
    setFieldValue('privacyCenter', {lat, lon});
  const shortcut = (position: LatLon) => () => {
    setFocus(position);
    void moveTo(position);
  };
  const resize = (radiusM: number) => {
    setFocus(values.privacyCenter ?? focus);
    void setFieldValue('privacyRadiusM', radiusM);
  };

  return (
    <>
      <ZoneChart zone={values} focus={focus} onPick={moveTo} />
      <Notice
        tone={missing ? 'error' : 'info'}
        icon="gesture-tap"
        text={text(values.privacyCenter ? messages.preview : messages.pick)}
      />
      <Section>
        <RadiusStepper radiusM={values.privacyRadiusM} onChange={resize} />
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
