import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

/** The app's folder as the checks see it, so that their tests can hand them a spoilt one. */
export interface Project {
  /** Empty for a file that is missing. */
  read: (path: string) => string;
  exists: (path: string) => boolean;
  /** The app's package.json and all of its own code that runs on a phone, as one text. */
  code: string;
}

/** Gives what is wrong, a sentence each. */
export type Check = (project: Project) => string[];

const NOT_PHONE_CODE = /^(android|ios|node_modules|tests|web)$/;

export const openProject = (appFolder: string): Project => {
  const exists = (path: string) => existsSync(join(appFolder, path));
  const read = (path: string) =>
    exists(path) ? readFileSync(join(appFolder, path), 'utf8') : '';
  const sources = readdirSync(appFolder, {withFileTypes: true})
    .filter(entry => entry.isDirectory() && !NOT_PHONE_CODE.test(entry.name))
    .flatMap(({name}) =>
      readdirSync(join(appFolder, name), {
        recursive: true,
        encoding: 'utf8',
      }).map(file => join(name, file)),
    )
    .filter(file => /\.tsx?$/.test(file) && !file.includes('.web.'));
  return {
    read,
    exists,
    code: ['package.json', 'index.js', ...sources].map(read).join('\n'),
  };
};

export const unless = (holds: unknown, problem: string) =>
  holds ? [] : [problem];

/** The first group of each match. */
export const findAll = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]);
