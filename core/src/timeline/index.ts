export * from './channels';
export * from './crawl';
export * from './grid';
export * from './spells';
export * from './timeline';
export * from './turns';
