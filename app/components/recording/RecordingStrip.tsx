import type {FC} from 'react';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useGps} from '../../services/gps';
import {messages} from '../../services/recorder/messages';
import type {Recording} from '../../store/recording';
import {GUTTER, themedSheet} from '../../theme';
import {Icon, type IconName} from '../../ui/icons/Icon';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';

export const RECORDING_ICONS: Record<Recording['status'], IconName> = {
  recording: 'record-circle',
  paused: 'pause-circle',
  stopped: 'stop-circle',
};

interface RecordingStripProps {
  status: Recording['status'];
}

const useSheet = themedSheet(({colors}) => ({
  strip: {
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  halted: {backgroundColor: colors.warningSurface},
  figure: {flexGrow: 1, fontSize: 20},
}));

/** Course, speed and distance, for the screens that have no instruments of their own. */
export const RecordingStrip: FC<RecordingStripProps> = ({status}) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();
  const {fix, tripNm} = useGps(false);
  const running = status === 'recording';
  const figures = {
    course: format.direction(fix?.cogDeg ?? null),
    speed: format.speed(fix?.sogKn ?? null),
    distance: format.distance(tripNm),
  };
  const statusText = text(messages[status]);

  return (
    <Row
      gap={0}
      accessible
      role="group"
      aria-label={text(messages.strip, {status: statusText, ...figures})}
      style={[sheet.strip, !running && sheet.halted]}>
      <Icon
        name={RECORDING_ICONS[status]}
        size={20}
        color={running ? 'danger' : 'onWarning'}
      />
      {(running ? Object.values(figures) : [statusText, figures.distance]).map(
        (figure, index) => (
          <Text
            key={index}
            variant="figure"
            centered
            numberOfLines={1}
            style={sheet.figure}>
            {figure}
          </Text>
        ),
      )}
    </Row>
  );
};
