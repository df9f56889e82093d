import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {LocationNotice} from '../../components/gps/LocationNotice';
import {useIsVisible} from '../../helpers/visibility';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useGps} from '../../services/gps';
import {
  pauseRecording,
  resumeRecording,
  stopRecording,
} from '../../services/recorder';
import {selectRecording} from '../../store/recording';
import {useStoreState} from '../../store/store';
import {Button} from '../../ui/Button';
import {ActionBar} from '../../ui/forms/ActionBar';
import {Notice} from '../../ui/Notice';
import {Page} from '../../ui/Page';
import {showToast} from '../../ui/Toast';
import {Instruments} from './Instruments';
import {messages} from './messages';
import {StatusLine} from './StatusLine';
import {TrackSoFar} from './TrackSoFar';

const sheet = StyleSheet.create({page: {flexGrow: 1}});

/** The Sail tab while there is a recording: running, paused, or stopped and not yet saved. */
export const UnderWay: FC = () => {
  const text = useText();
  const {open} = useNavigation();
  const visible = useIsVisible();
  const recording = useStoreState(selectRecording);
  const gps = useGps(visible && recording?.status === 'paused');
  if (!recording) {
    return null;
  }
  const {status} = recording;
  const fix = status === 'stopped' ? null : gps.fix;

  const finish = async () => {
    if (await stopRecording()) {
      await open('SaveSail');
    } else {
      showToast(text(messages.keptForAccount));
    }
  };

  return (
    <>
      <StatusLine
        status={status}
        quality={gps.quality}
        accuracyM={gps.accuracyM}
      />
      <Page contentContainerStyle={sheet.page}>
        {status !== 'stopped' && <LocationNotice />}
        {recording.interrupted && (
          <Notice tone="warning" text={text(messages.interrupted)} />
        )}
        <Instruments recording={recording} fix={fix} />
        <TrackSoFar trail={recording.trail} fix={fix} drawn={visible} />
      </Page>
      <ActionBar>
        {status === 'recording' ? (
          <Button
            grow
            large
            variant="secondary"
            icon="pause"
            label={text(messages.pause)}
            onPress={pauseRecording}
          />
        ) : (
          <Button
            grow
            large
            variant={status === 'paused' ? 'primary' : 'secondary'}
            icon="play"
            label={text(messages.resume)}
            onPress={resumeRecording}
          />
        )}
        {status === 'stopped' ? (
          <Button
            grow
            large
            icon="check"
            label={text(common.save)}
            onPress={() => open('SaveSail')}
          />
        ) : (
          <Button
            grow
            large
            variant="danger"
            icon="stop"
            label={text(messages.stop)}
            onPress={finish}
          />
        )}
      </ActionBar>
    </>
  );
};
