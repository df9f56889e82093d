import {utc} from '@date-fns/utc';
import {createSelector} from '@reduxjs/toolkit';
import type {SailSummary} from '@sailtrack/core/api/sails';
import {METRES_PER_MILE, METRES_PER_NM, wrap360} from '@sailtrack/core/geo';
import {timeZoneOfSail} from '@sailtrack/core/summary';
import {DAY_MS, MINUTE_MS, toWallClock} from '@sailtrack/core/time';
import type {Totals} from '@sailtrack/core/track';
import {format as formatDate} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {es} from 'date-fns/locale/es';
import {fr} from 'date-fns/locale/fr';
import {it} from 'date-fns/locale/it';
import {pl} from 'date-fns/locale/pl';
import {pt} from 'date-fns/locale/pt';
import {useContext, useMemo} from 'react';
import {selectPreferences} from '../store/settings';
import {type RootState, useStoreState} from '../store/store';
import {messages} from './format.messages';
import {selectIntl, selectLanguage} from './text';
import {TimeZone} from './timeZone';

/** What stands in for a figure that is not known. */
export const UNKNOWN = '—';

const DATE_LOCALES = {en: enGB, es, fr, it, pl, pt};

const UNITS = {
  nautical: {perNm: 1, speed: messages.knots, distance: messages.nauticalMiles},
  metric: {
    perNm: METRES_PER_NM / 1000,
    speed: messages.kilometresPerHour,
    distance: messages.kilometres,
  },
  imperial: {
    perNm: METRES_PER_NM / METRES_PER_MILE,
    speed: messages.milesPerHour,
    distance: messages.miles,
  },
};

/** Several facts on one line. Empty ones are left out. */
export const joinFacts = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

/** So that no line of a sentence begins with a lone "s" or "m". */
export const joinUnits = (sentence: string) =>
  sentence.replace(/(\d) (?=[sm](?:[ .,:]|$))/g, '$1\u00a0');

type Moment = string | number | Date;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** 4:07, or 1:04:07 past the hour. */
const clock = (durationS: number) => {
  const whole = Math.floor(Math.abs(durationS));
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${lead}:${twoDigits(whole % 60)}`;
};

/** A compass direction, in the three digits that sailors write: 007°. */
const direction = (deg: number | null) =>
  deg === null
    ? UNKNOWN
    : `${String(wrap360(Math.round(deg))).padStart(3, '0')}°`;

/** Then the time of day alone does not name a moment. */
export const spansDays = (from: Moment, to: Moment) =>
  Number(new Date(to)) - Number(new Date(from)) >= DAY_MS;

const selectUnits = (state: RootState) => UNITS[selectPreferences(state).units];

const selectFormat = createSelector(
  [selectIntl, selectLanguage, selectUnits],
  (intl, language, units) => {
    const number = (value: number | null, decimals = 0) =>
      value === null
        ? UNKNOWN
        : // Rounding first, and adding 0, keeps -0.04 from reading "-0.0".
          intl.formatNumber(Number(value.toFixed(decimals)) + 0, {
            minimumFractionDigits: decimals,
          });
    const inUnits = (nautical: number | null) =>
      nautical === null ? null : nautical * units.perNm;
    const speedValue = (kn: number | null) => number(inUnits(kn), 1);
    const distanceValue = (nm: number | null) =>
      number(inUnits(nm), (inUnits(nm) ?? 0) < 10 ? 2 : 1);
    const speedUnit = intl.formatMessage(units.speed);
    const distanceUnit = intl.formatMessage(units.distance);

    const datesIn = (timeZone: string | undefined) => {
      const wallMsOf = (moment: Moment) =>
        toWallClock(Number(new Date(moment)), timeZone);
      const locale = DATE_LOCALES[language];
      const dated = (pattern: string) => (moment: Moment) =>
        timeZone
          ? formatDate(wallMsOf(moment), pattern, {locale, in: utc})
          : formatDate(moment, pattern, {locale});
      return {
        date: dated('d MMM yyyy'),
        time: dated('HH:mm'),
        day: dated('d MMM'),
        /** The time of a moment in this sail, with its day if need be. */
        timeIn: ({startedAt, endedAt}: Pick<Totals, 'startedAt' | 'endedAt'>) =>
          dated(spansDays(startedAt, endedAt) ? 'HH:mm (d\u00a0MMM)' : 'HH:mm'),
        timeWithSeconds: dated('HH:mm:ss'),
        dateTime: dated('d MMM yyyy, HH:mm'),
        /** For any other date-fns pattern. */
        dated,
        /** Says that it is local time, where the phone's clock showed another. */
        localDateTime: (moment: Moment) => {
          const date = new Date(moment);
          const time = dated('d MMM yyyy, HH:mm')(date);
          return timeZone &&
            Number(date) - wallMsOf(date) !==
              date.getTimezoneOffset() * MINUTE_MS
            ? intl.formatMessage(messages.localTime, {time})
            : time;
        },
      };
    };

    const duration = (durationS: number) => {
      const seconds = Math.round(durationS);
      const minutes = Math.round(durationS / 60);
      const hours = Math.floor(minutes / 60);
      if (seconds < 60) {
        return intl.formatMessage(messages.seconds, {seconds});
      }
      if (hours >= 48) {
        return intl.formatMessage(messages.daysHours, {
          days: Math.floor(hours / 24),
          hours: hours % 24,
        });
      }
      return intl.formatMessage(
        hours > 0 ? messages.hoursMinutes : messages.minutes,
        {hours, minutes: minutes % 60},
      );
    };

    return {
      number,
      /** Multiplies knots or nautical miles into the sailor's units. */
      unitsPerNm: units.perNm,
      speedValue,
      speedUnit,
      speed: (kn: number | null) =>
        kn === null ? UNKNOWN : `${speedValue(kn)}\u00a0${speedUnit}`,
      /** Whole, since no gust holds a decimal. */
      windSpeed: (kn: number) => `${number(inUnits(kn))}\u00a0${speedUnit}`,
      distanceValue,
      distanceUnit,
      distance: (nm: number | null) =>
        nm === null ? UNKNOWN : `${distanceValue(nm)}\u00a0${distanceUnit}`,
      metres: (lengthM: number | null) =>
        lengthM === null
          ? UNKNOWN
          : intl.formatMessage(messages.metres, {value: number(lengthM)}),
      angle: (deg: number | null) =>
        deg === null ? UNKNOWN : `${number(deg)}°`,
      direction,
      clock,
      /** However many, as a loss is counted. */
      seconds: (durationS: number) =>
        intl.formatMessage(messages.seconds, {seconds: Math.round(durationS)}),
      duration,
      datesIn,
      /** When a sail began, by the clocks where it was sailed. */
      startOf: (sail: Pick<SailSummary, 'startedAt' | 'outline'>) =>
        datesIn(timeZoneOfSail(sail)).dateTime(sail.startedAt),
    };
  },
);

/** Figures and dates in the sailor's language and units, and in the zone of the sail being shown. */
export const useFormat = () => {
  const format = useStoreState(selectFormat);
  const timeZone = useContext(TimeZone);
  return useMemo(
    () => ({...format, ...format.datesIn(timeZone)}),
    [format, timeZone],
  );
};
