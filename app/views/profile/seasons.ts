import {createSelector} from '@reduxjs/toolkit';
import type {Season} from '@sailtrack/core/api/sails';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import {selectMySails} from '../../store/sails';

/**
 * This year, then each earlier one with a sail, in UTC as on the server. They are counted on the
 * phone, so that sails not yet uploaded are in them.
 */
export const selectMySeasons = createSelector([selectMySails], all => {
  const byYear = groupBy(
    all.filter(({sample, points}) => !sample && points > 0),
    ({startedAt}) => new Date(startedAt).getUTCFullYear(),
  );
  byYear[new Date().getUTCFullYear()] ??= [];
  return Object.entries(byYear)
    .map(([year, sails]): Season => ({
      year: Number(year),
      sails: sails.length,
      distanceNm: sumBy(sails, 'distanceNm'),
      hours: sumBy(sails, 'durationS') / 3600,
    }))
    .sort((a, b) => b.year - a.year);
});
