/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Partial<Record<string, string>> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  '’': "'",
};

/** A name as it is searched: "Łukasz  Żuk" and "lukasz zuk" fold to the same text. */
export const foldName = (name: string): string =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\s-]+/g, ' ')
    .trim();

/** A class or a sail number as it is searched: "J/70", "j 70" and "J70" fold to the same text. */
export const foldCode = (code: string): string =>
  foldName(code).replace(/[ ./]/g, '');
