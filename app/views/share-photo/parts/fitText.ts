// SVG text neither wraps nor shrinks, and a phone cannot measure it beforehand. These widths err on the wide side.
const NARROW = /[ \u00a0.,:;'’!|iljłtfrI]/;
const WIDE = /[mwMW@%\u2000-\u{10ffff}]/u;
const CAPITAL = /[A-ZÀ-Þ&]/;

const widthEm = (letter: string) => {
  if (NARROW.test(letter)) {
    return 0.36;
  }
  if (WIDE.test(letter)) {
    return 1.05;
  }
  return CAPITAL.test(letter) ? 0.73 : 0.62;
};

const textWidthEm = (text: string) =>
  [...text].reduce((sum, letter) => sum + widthEm(letter), 0);

const SMALLEST_SHARE = 0.6;

/** Shrinks a line to fit a width and, where that would make it too small, cuts it short. */
export const fitText = (text: string, size: number, width: number) => {
  const fitting = width / textWidthEm(text);
  if (fitting >= size * SMALLEST_SHARE) {
    return {text, size: Math.min(size, fitting)};
  }
  const letters = [...text];
  const roomEm = width / (size * SMALLEST_SHARE);
  while (textWidthEm(`${letters.join('')}…`) > roomEm) {
    letters.pop();
  }
  return {text: `${letters.join('').trimEnd()}…`, size: size * SMALLEST_SHARE};
};
