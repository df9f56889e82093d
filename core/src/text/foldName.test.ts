import {expect, test} from 'vitest';
import {foldName} from './foldName';

test.each([
  ['João', 'joao'],
  ['Joa\u0303o', 'joao'],
  ['ŁUKASZ  Żółć ', 'lukasz zolc'],
  ['Søren Weiß', 'soren weiss'],
  ['Jean-François d’Œuvre', "jean francois d'oeuvre"],
  ['İpek Işık', 'ipek isik'],
  ['Олег', 'олег'],
])('%s is searched as %s', (name, folded) => {
  expect(foldName(name)).toBe(folded);
});
