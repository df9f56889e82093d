import type {Start} from '@sailtrack/core/analysis';
import {isSameStart} from '@sailtrack/core/start';
import {shiftEdits} from '@sailtrack/core/track';
import {useFormikContext} from 'formik';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import {useEffect, useEffectEvent} from 'react';
import type {EditValues} from './values';

/** The form's starts, with what has been saved since `before`. Of two for one race the saved one stands. */
const merged = (before: Start[], mine: Start[], saved: Start[]): Start[] => {
  const added = differenceWith(saved, before, isEqual);
  const removed = differenceWith(before, saved, isEqual);
  const kept = differenceWith(mine, removed, isEqual).filter(({gunAt}) =>
    added.every(start => !isSameStart(start.gunAt, Date.parse(gunAt))),
  );
  return sortBy([...kept, ...added], 'gunAt');
};

/** The race editor, or another phone, can move a gun under the open form. Saving the form must not move it back. */
export const FollowStarts = ({saved}: {saved: Start[]}) => {
  const {initialValues, values, resetForm, setValues} =
    useFormikContext<EditValues>();
  const follow = useEffectEvent(() => {
    if (isEqual(saved, initialValues.starts)) {
      return;
    }
    const [before, now] = [initialValues.starts, saved].map(
      starts =>
        shiftEdits({starts}, values.clockShiftMs - initialValues.clockShiftMs)
          .starts,
    );
    resetForm({values: {...initialValues, starts: saved}});
    void setValues({...values, starts: merged(before, values.starts, now)});
  });
  useEffect(() => follow(), [saved]);
  return null;
};
