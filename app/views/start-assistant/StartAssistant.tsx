import {approachTo} from '@sailtrack/core/start';
import {type FC, useEffect} from 'react';
import {Hud} from '../../components/gps/Hud';
import {LocationNotice} from '../../components/gps/LocationNotice';
import {keepAwake} from '../../device/keepAwake';
import {useIsVisible} from '../../helpers/visibility';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useGps} from '../../services/gps';
import {startRecording} from '../../services/recorder';
import {forgetStaleSetup} from '../../services/start';
import {selectRecordingStatus} from '../../store/recording';
import {selectPreferences} from '../../store/settings';
import {selectLineFrame} from '../../store/start';
import {useStoreState} from '../../store/store';
import {Column} from '../../ui/Layout';
import {Notice} from '../../ui/Notice';
import {Page} from '../../ui/Page';
import {ApproachFigures} from './ApproachFigures';
import {Countdown} from './Countdown';
import {LineActions} from './LineActions';
import {LinePanel} from './LinePanel';
import {messages} from './messages';
import {PingButtons} from './PingButtons';
import {useSecondsToGun} from './useSecondsToGun';
import {WindEntry} from './WindEntry';

export const StartAssistant: FC = () => {
  const text = useText();
  const {close} = useNavigation();
  const visible = useIsVisible();
  const gps = useGps(visible);
  const seconds = useSecondsToGun();
  const frame = useStoreState(selectLineFrame);
  const recording = useStoreState(selectRecordingStatus) === 'recording';
  const {startAssistEnabled, bowOffsetM} = useStoreState(selectPreferences);
  const approach = frame && gps.fix && approachTo(frame, gps.fix, bowOffsetM);
  useTopBar(text(messages.title));

  useEffect(() => {
    if (visible) {
      forgetStaleSetup();
      return keepAwake();
    }
  }, [visible]);

  // It can be turned off in Settings while this screen waits in its tab.
  useEffect(() => {
    if (!startAssistEnabled) {
      void close();
    }
  }, [startAssistEnabled, close]);

  return (
    <>
      <Hud fix={gps.fix} tripNm={gps.tripNm} size={24} />
      <LocationNotice />
      <Page>
        <Column padded>
          <Countdown seconds={seconds} />
          <ApproachFigures approach={approach} secondsToGun={seconds} />
          <LinePanel
            bow={approach && approach.bow}
            cogDeg={gps.fix?.cogDeg ?? null}
          />
          <PingButtons />
          <WindEntry />
        </Column>
        {!recording && (
          <Notice
            text={text(messages.notRecording)}
            action={{label: text(messages.record), onPress: startRecording}}
          />
        )}
        <LineActions />
      </Page>
    </>
  );
};
