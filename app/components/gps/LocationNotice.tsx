import type {FC} from 'react';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {askForLocation, openLocationSettings} from '../../services/gps';
import {selectGpsFailed, selectLocationAccess} from '../../store/gps';
import {useStoreState} from '../../store/store';
import {Notice} from '../../ui/Notice';
import {messages} from './LocationNotice.messages';

/** Says why there is no position, and leads to the cure. Nothing when all is well. */
export const LocationNotice: FC = () => {
  const text = useText();
  const access = useStoreState(selectLocationAccess);
  const failed = useStoreState(selectGpsFailed);
  const retry = {label: text(common.retry), onPress: askForLocation};

  if (access === null || access === 'granted') {
    return failed ? (
      <Notice tone="error" text={text(messages.failed)} action={retry} />
    ) : null;
  }
  if (access === 'unasked') {
    return (
      <Notice
        icon="crosshairs-gps"
        text={text(messages.unasked)}
        action={{label: text(messages.allow), onPress: askForLocation}}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="crosshairs-off"
      text={text(
        openLocationSettings ? messages[access] : messages.refusedInBrowser,
      )}
      action={
        openLocationSettings
          ? {label: text(messages.openSettings), onPress: openLocationSettings}
          : retry
      }
    />
  );
};
