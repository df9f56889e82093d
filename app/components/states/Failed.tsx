import type {FC} from 'react';
import {errorText} from '../../helpers/errorText';
import {useText} from '../../helpers/locale';
import {common} from '../messages';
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
