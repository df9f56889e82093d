import type {User} from '@sailtrack/core/api/accounts';
import {MAX_NAME_LENGTH} from '@sailtrack/core/limits';
import {
  allZones,
  HOME_ZONE_ID,
  isHidden,
  USUAL_RADIUS_M,
} from '@sailtrack/core/privacy';
import {outlineLines} from '@sailtrack/core/track';
import type {FormikHelpers} from 'formik';
import omit from 'lodash/omit';
import {type FC, useState} from 'react';
import {newId} from '../../helpers/id';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useMySails} from '../../services/library';
import {offsetAt} from '../../services/privacy';
import {addZone, putZone, selectMe} from '../../services/session';
import {selectLastPosition} from '../../store/lastPosition';
import {useStoreState} from '../../store/store';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Form} from '../../ui/forms/Form';
import {yup} from '../../ui/forms/validation';
import {ListRow} from '../../ui/lists/ListRow';
import {messages} from './messages';
import {useRemoveZone, zoneTitle} from './useRemoveZone';
import {useZoneCamera} from './useZoneCamera';
import {ZoneFields, type ZoneValues} from './ZoneFields';

interface PrivacyZoneProps {
  /** Left out for a new zone. */
  zoneId?: string;
}

const OLD_PLACE = ['keep', 'show'] as const;

const schema = yup.object({name: yup.string().trim().max(MAX_NAME_LENGTH)});

const ZoneForm: FC<{me: User; id: string}> = ({me, id}) => {
  const text = useText();
  const {close} = useNavigation();
  const {choose} = useDialogs();
  const remove = useRemoveZone();
  const [zone] = useState(allZones(me).find(each => each.id === id));
  const initialValues: ZoneValues = {
    name: zone?.name ?? '',
    center: zone?.center ?? null,
    radiusM:
      zone?.radiusM ??
      (id === HOME_ZONE_ID ? me.privacyRadiusM : USUAL_RADIUS_M),
  };
  const lastPosition = useStoreState(selectLastPosition);
  const lastSail = useMySails().sails.find(({sample}) => !sample);
  const lastStart = lastSail && outlineLines(lastSail.outline)[0]?.[0];
  const opening = zone?.center ?? lastStart ?? lastPosition;
  const camera = useZoneCamera(
    opening && {center: opening, radiusM: initialValues.radiusM},
  );

  const save = async (
    {name, center, radiusM}: ZoneValues,
    {setStatus}: FormikHelpers<ZoneValues>,
  ) => {
    if (!center) {
      return setStatus(text(messages.unplaced));
    }
    if (center !== zone?.center && !camera.shows({center, radiusM})) {
      camera.show({center, radiusM});
      return setStatus(text(messages.unseen));
    }
    const others = allZones(me).filter(other => other.id !== id);
    // Old sails still begin where the boat used to lie.
    if (zone && !isHidden(zone.center, [{center, radiusM}, ...others])) {
      const oldPlace = await choose({
        title: text(messages['moved.title']),
        choices: OLD_PLACE.map(value => ({
          value,
          label: text(messages[`moved.${value}`]),
          hint: text(
            messages[value === 'keep' ? 'moved.keep.hint' : 'remove.message'],
          ),
        })),
      });
      if (!oldPlace) {
        return;
      }
      if (oldPlace === 'keep') {
        await addZone({
          ...omit(zone, 'id'),
          name: text(messages['moved.name'], {name: zoneTitle(zone)}),
        });
      }
    }
    await putZone(id, {
      name: name.trim() || null,
      center,
      radiusM,
      offset: offsetAt(me, center),
    });
    await close();
  };

  return (
    <Form initialValues={initialValues} schema={schema} onSubmit={save}>
      <ZoneFields {...{me, id, camera, lastStart}} />
      {zone && (
        <ListRow
          danger
          icon="shield-off-outline"
          title={text(messages.remove)}
          onPress={() => remove(zone, close)}
        />
      )}
    </Form>
  );
};

export const PrivacyZone: FC<PrivacyZoneProps> = ({zoneId}) => {
  const me = useStoreState(selectMe);
  const [id] = useState(() => zoneId ?? newId());
  useTopBar(useText()(id === HOME_ZONE_ID ? messages.home : messages.zone));
  return me && <ZoneForm me={me} id={id} />;
};
