import {Vibration} from 'react-native';
import {translate} from '../../locale/text';
import type {WriteFault} from '../../store/recording';
import {notify} from '../push';
import {messages} from './messages';

const ALARM_PATTERN_MS = [0, 600, 300, 600, 300, 600];

let lastFault: WriteFault | null = null;

/** The phone is most likely locked and in a pocket when its disk fills up. */
export const soundAlarmOnNewFault = (fault: WriteFault | null) => {
  if (fault && !lastFault) {
    Vibration.vibrate(ALARM_PATTERN_MS);
    void notify({
      id: `fault ${Date.now()}`,
      title: 'Sailtrack',
      body: translate(messages[fault]),
      path: 'sail',
    });
  }
  lastFault = fault;
};
