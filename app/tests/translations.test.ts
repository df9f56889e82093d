import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {
  parse,
  type PluralOrSelectOption,
  TYPE,
} from '@formatjs/icu-messageformat-parser';
import {LANGUAGES} from '@sailtrack/core/limits';
import {translations} from '../i18n';
import type {Message} from '../i18n/scopedMessages';

const APP = join(__dirname, '..');
const NOT_SOURCE = ['android', 'ios', 'node_modules', 'tests'];

const english = readdirSync(APP, {withFileTypes: true})
  .filter(entry => entry.isDirectory() && !NOT_SOURCE.includes(entry.name))
  .flatMap(({name}) =>
    readdirSync(join(APP, name), {recursive: true, encoding: 'utf8'})
      .filter(file => /\bmessages\.ts$/.test(file))
      .map(file => join(APP, name, file)),
  )
  .flatMap(file => Object.values<Record<string, Message>>(require(file)))
  .flatMap(scope => Object.values(scope));
const ids = english.map(({id}) => id);

const flatten = elements =>
  elements.flatMap(element => [
    element,
    ...Object.values<PluralOrSelectOption>(element.options ?? {}).flatMap(
      ({value}) => flatten(value),
    ),
  ]);

/** What the code has to supply. A language may count a number that English only prints. */
const argumentsOf = message =>
  new Set(
    flatten(parse(message))
      .filter(({type}) => type !== TYPE.literal && type !== TYPE.pound)
      .map(({type, value, style, options = {}}) => {
        const cases = Object.keys(options).filter(
          name => type === TYPE.select || name.startsWith('='),
        );
        const kind = type === TYPE.plural ? TYPE.number : type;
        return [value, TYPE[kind], style, ...cases.sort()].join(' ').trim();
      }),
  );

/** The cases of each plural that has any besides exact numbers and `other`. */
const pluralsOf = message =>
  flatten(parse(message))
    .filter(({type}) => type === TYPE.plural)
    .map(({options}) => Object.keys(options).filter(name => name[0] !== '='))
    .filter(cases => cases.length > 1);

test('no two messages share an id', () => {
  expect(ids).toContain('common.save');
  expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
});

describe.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s',
  language => {
    const texts = translations[language];
    const translated = english.filter(({id}) => texts[id]);

    test('has a text for every message and for nothing else', () => {
      expect(ids.filter(id => !texts[id])).toEqual([]);
      expect(Object.keys(texts).filter(id => !ids.includes(id))).toEqual([]);
    });

    test('keeps the order of the other languages', () => {
      expect(Object.keys(texts)).toEqual(Object.keys(translations.es));
    });

    test('is valid ICU, with the arguments and cases of the English', () => {
      for (const {id, defaultMessage} of translated) {
        expect([id, argumentsOf(texts[id])]).toEqual([
          id,
          argumentsOf(defaultMessage),
        ]);
      }
    });

    test('has each of its plural forms', () => {
      const forms =
        language === 'pl' ? ['one', 'few', 'many', 'other'] : ['one', 'other'];
      for (const {id} of translated) {
        for (const cases of pluralsOf(texts[id])) {
          expect([id, cases]).toEqual([id, forms]);
        }
      }
    });

    test('has no straight apostrophe, which ICU reads as an escape', () => {
      expect(Object.values(texts).filter(text => text.includes("'"))).toEqual(
        [],
      );
    });
  },
);
