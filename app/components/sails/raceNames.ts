import type {RaceLeg} from '@sailtrack/core/analysis';
import type {Translate} from '../../locale/text';
import {messages} from './races.messages';

export const raceName = (text: Translate, index: number) =>
  text(messages.race, {number: index + 1});

/** Each kind is counted apart: Beat 1, Run 1, Beat 2. */
export const legName = (
  text: Translate,
  legs: Pick<RaceLeg, 'kind'>[],
  index: number,
) => {
  const {kind} = legs[index];
  const number = legs
    .slice(0, index + 1)
    .filter(leg => leg.kind === kind).length;
  return text(messages.leg, {kind, number});
};
