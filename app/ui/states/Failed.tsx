import type {FC} from 'react';
import {errorText} from '../../locale/errorText';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {Empty} from './Empty';

interface FailedProps {
  error: unknown;
  onRetry?: () => void;
}

export const Failed: FC<FailedProps> = ({error, onRetry}) => {
  const text = useText();
  return (
    <Empty
      icon="alert-circle-outline"
      text={errorText(error)}
      action={onRetry && {label: text(common.retry), onPress: onRetry}}
    />
  );
};
