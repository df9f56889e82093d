import type {FC, ReactNode} from 'react';
import {Column} from '../Layout';
import {Text} from '../Text';
import {useFaultRef} from './faults';

export interface FieldProps {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string;
}

/** A label over a control, and its error or hint under it. */
export const Field: FC<FieldProps & {children: ReactNode}> = ({
  label,
  required,
  hint,
  error,
  children,
}) => (
  <Column gap={4} ref={useFaultRef(!!error)}>
    <Text variant="caption">
      {label}
      {required && (
        <Text variant="caption" color="danger">
          {' *'}
        </Text>
      )}
    </Text>
    {children}
    {error ? (
      <Text variant="caption" color="danger" role="alert">
        {error}
      </Text>
    ) : (
      !!hint && <Text variant="caption">{hint}</Text>
    )}
  </Column>
);
