import {discloseSummary, discloseTrack} from '../sails/disclosure';
import {parseUpload} from '../sails/parseUpload';

/** What the worker threads can be asked to do. Each takes one argument that can be cloned. */
const tasks = {parseUpload, discloseSummary, discloseTrack};

export type Tasks = typeof tasks;

export default ({name, input}: {name: keyof Tasks; input: never}) =>
  tasks[name](input);
