import type {FC} from 'react';
import {View} from 'react-native';
import {RECORDING_ICONS} from '../../components/recording/RecordingStrip';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import type {GpsQuality} from '../../services/gps';
import {messages as recordingMessages} from '../../services/recorder/messages';
import type {Recording} from '../../store/recording';
import {GUTTER, themedSheet} from '../../theme';
import {Chip} from '../../ui/Chip';
import {Icon, type IconName} from '../../ui/icons/Icon';
import {Text} from '../../ui/Text';
import {messages} from './messages';

interface StatusLineProps {
  status: Recording['status'];
  quality: GpsQuality;
  accuracyM: number | null;
}

const SIGNAL_ICONS: Record<GpsQuality, IconName> = {
  searching: 'signal-cellular-outline',
  poor: 'signal-cellular-1',
  fair: 'signal-cellular-2',
  good: 'signal-cellular-3',
};

const useSheet = themedSheet(({colors}) => ({
  line: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.surface,
  },
  halted: {backgroundColor: colors.warningSurface},
  word: {flex: 1},
}));

export const StatusLine: FC<StatusLineProps> = ({
  status,
  quality,
  accuracyM,
}) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();
  const running = status === 'recording';
  const unusable = quality === 'searching' || quality === 'poor';
  const ink = running ? 'danger' : 'onWarning';
  return (
    <View style={[sheet.line, !running && sheet.halted]}>
      <Icon name={RECORDING_ICONS[status]} size={20} color={ink} />
      <Text variant="strong" color={ink} role="status" style={sheet.word}>
        {text(recordingMessages[status])}
      </Text>
      {status !== 'stopped' && (
        <Chip
          icon={SIGNAL_ICONS[quality]}
          tone={running && unusable ? 'warning' : 'neutral'}
          label={
            unusable
              ? text(messages[`gps.${quality}`])
              : text(messages['gps.accuracy'], {
                  accuracy: format.metres(accuracyM),
                })
          }
        />
      )}
    </View>
  );
};
