const MAX_MINUTES = 59;

/** Whatever stands between the numbers: phones' keypads differ, and so do countries. */
const numbersIn = (typed: string) => {
  const text = typed.trim();
  return /^\d+(\s*[:.,hm'\s]\s*\d+)*\s*[hms]?$/i.test(text)
    ? (text.match(/\d+/g) ?? [])
    : [];
};

/** Seconds since midnight, from 14:05, 14.05, 14h05, 1405, 14:05:30 or 2:05 pm. */
export const parseTimeOfDay = (typed: string): number | null => {
  const [, digits, half] = /^(.*?)(?:([ap])\.?m\.?)?\s*$/i.exec(typed) ?? [];
  const numbers = numbersIn(digits ?? '');
  const [hours, minutes = 0, seconds = 0, extra] = (
    numbers.length === 1 ? numbers[0].split(/(?=(?:\d\d)+$)/) : numbers
  ).map(Number);
  const isValid =
    hours <= (half ? 12 : 23) &&
    Math.max(minutes, seconds) <= MAX_MINUTES &&
    extra === undefined;
  const hourOfDay = half ? (hours % 12) + (/p/i.test(half) ? 12 : 0) : hours;
  return isValid ? hourOfDay * 3600 + minutes * 60 + seconds : null;
};

/** Seconds, from 42:10 (minutes first) or 1:02:10. A lone number could be either, so it is refused. */
export const parseElapsed = (typed: string): number | null => {
  const numbers = numbersIn(typed).map(Number);
  const [first, ...rest] =
    numbers.length === 2 && /h/i.test(typed) ? [...numbers, 0] : numbers;
  const isValid =
    (rest.length === 1 || rest.length === 2) &&
    Math.max(...rest) <= MAX_MINUTES;
  return isValid
    ? rest.reduce((total, part) => total * 60 + part, first)
    : null;
};
