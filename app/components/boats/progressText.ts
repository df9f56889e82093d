import type {Translate} from '../../locale/text';
import type {ShownItem} from '../../services/boats';
import {messages} from './messages';

/** Nothing for an empty list. */
export const progressText = (text: Translate, items: ShownItem[] = []) =>
  items.length > 0
    ? text(messages.checklistProgress, {
        done: items.filter(({done}) => done).length,
        count: items.length,
      })
    : undefined;
