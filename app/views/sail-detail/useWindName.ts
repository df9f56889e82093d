import type {WindChoice} from '@sailtrack/core/analysis';
import {useText} from '../../locale/text';
import {messages} from './messages';

/** A choice as a sailor remembers it: "South-west". */
export const useWindName = () => {
  const text = useText();
  return ({answerDeg}: WindChoice) =>
    text(messages['question.point'], {deg: String(answerDeg)});
};
