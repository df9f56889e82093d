import {MPS_PER_KN} from '../geo';

/** A number with a decimal point or comma, and any spaces between its digits; else `NaN`. */
export const numberOf = (text: string | undefined): number => {
  // Number('') and Number(' ') are 0.
  const plain = Number(text);
  if (plain || text === undefined) {
    return plain;
  }
  const tidied = text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(',', '.')
    .replace('−', '-');
  return tidied ? Number(tidied) : NaN;
};

export const orNull = (value: number): number | null =>
  Number.isFinite(value) ? value : null;

/** To a thousandth, which drops the noise of converting units and keeps stored tracks small. */
export const thousandths = (value: number): number | null =>
  Number.isFinite(value) ? Math.round(value * 1000) / 1000 + 0 : null;

export const knotsOf = (mps: number): number | null =>
  thousandths(mps / MPS_PER_KN);
