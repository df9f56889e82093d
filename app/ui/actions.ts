import type {IconName} from './icons/Icon';

export interface Action {
  label: string;
  onPress: () => void;
}

/** As a menu, a swiped row or a row of buttons offers it. */
export interface IconAction extends Action {
  icon: IconName;
  danger?: boolean;
}
