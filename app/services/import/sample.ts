import {sampleSail} from '@sailtrack/core/simulator';
import {translate} from '../../locale/text';
import {saveSail} from '../library';
import {messages} from './messages';

/** A simulated race, marked as such, to show what the analysis does. It never leaves the phone. */
export const addSampleSail = async () => {
  const {track, starts} = sampleSail();
  return saveSail({
    track,
    title: translate(messages.sample),
    visibility: 'private',
    edits: {starts},
    sample: true,
  });
};
