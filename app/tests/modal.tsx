import {useEffect, useEffectEvent} from 'react';

// React Native's Modal as iOS runs it: a view controller that stands over navigation's own.

let presented = 0;

export default function Modal({visible = true, onDismiss, children}) {
  const dismissed = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible) {
      dismissed();
      return;
    }
    presented++;
    return () => void presented--;
  }, [visible]);
  return visible ? children : null;
}

/** On a phone the command would reach the dialog's controller, and leave a blank screen. */
export const refuseUnderDialog = command => {
  if (presented > 0 && /^(show|dismiss)Modal$/.test(command)) {
    throw new Error(`${command} was called before a dialog had left.`);
  }
};
