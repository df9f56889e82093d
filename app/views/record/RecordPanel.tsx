import {type FC, useState} from 'react';
import {Platform, View} from 'react-native';
import {NextBoat} from '../../components/boats/NextBoat';
import {LocationNotice} from '../../components/gps/LocationNotice';
import {useText} from '../../locale/text';
import {startRecording} from '../../services/recorder';
import {selectLocationAccess} from '../../store/gps';
import {useStoreState} from '../../store/store';
import {GUTTER, themedSheet} from '../../theme';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {messages} from './messages';

const RING = 156;

const useSheet = themedSheet(({colors}) => ({
  panel: {
    alignItems: 'center',
    gap: 14,
    paddingTop: 12,
    padding: GUTTER,
    backgroundColor: colors.bar,
  },
  ring: {
    width: RING,
    height: RING,
    padding: 6,
    borderRadius: RING / 2,
    borderWidth: 3,
    borderColor: colors.onBar,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RING / 2,
    backgroundColor: colors.dangerFill,
  },
  label: {fontSize: 26},
}));

export const RecordPanel: FC = () => {
  const sheet = useSheet();
  const text = useText();
  const {confirm} = useDialogs();
  const access = useStoreState(selectLocationAccess);
  const [turnedDown, setTurnedDown] = useState(false);

  // The stores ask that recording with the screen locked is explained before the system's question.
  const explainFirst = () =>
    confirm({
      title: text(messages['why.title']),
      message: text(messages['why.message']),
      confirmLabel: text(messages['why.confirm']),
    });

  const record = async () => {
    if (access !== 'unasked' || (await explainFirst())) {
      setTurnedDown(!(await startRecording()));
    }
  };

  return (
    <>
      <View style={sheet.panel}>
        <Touchable onPress={record} style={sheet.ring}>
          <View style={sheet.disc}>
            <Text
              variant="figure"
              color="onDanger"
              centered
              numberOfLines={1}
              adjustsFontSizeToFit
              style={sheet.label}>
              {text(messages.record)}
            </Text>
          </View>
        </Touchable>
        <NextBoat />
        <Text variant="caption" color="onBarMuted" centered>
          {text(
            Platform.OS === 'web'
              ? messages.promiseInBrowser
              : messages.promise,
          )}
        </Text>
      </View>
      {(access !== 'unasked' || turnedDown) && <LocationNotice />}
    </>
  );
};
