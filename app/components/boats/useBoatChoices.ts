import {useText} from '../../locale/text';
import {useMyBoats} from '../../services/boats';
import type {Choice} from '../../ui/choosers';
import {messages} from './messages';

/** What a boat picker offers; nothing to a sailor with no boats. `heldId` stays on offer though I have left it. */
export const useBoatChoices = (
  heldId: string | null = null,
): Choice<string | null>[] => {
  const text = useText();
  const {data: boats = []} = useMyBoats();
  const choices = boats.map(({id, name, sailNumber}) => ({
    value: id,
    label: name,
    hint: sailNumber,
  }));
  if (heldId && !boats.some(({id}) => id === heldId)) {
    choices.push({value: heldId, label: text(messages.former), hint: ''});
  }
  return choices.length > 0
    ? [...choices, {value: null, label: text(messages.none)}]
    : [];
};
