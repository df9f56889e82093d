import {isoNow} from '@sailtrack/core/time';
import {FailureError, failureOf} from '../../client';
import {isFull} from '../../device/disk';
import type {SharedFile} from '../../device/share';
import {openArchive, removeArchive} from '../../device/zip';
import {withLock} from '../../helpers/lock';
import {currentAccount} from '../../store/currentAccount';
import {phoneJobs, serverJobs} from './jobs';

export interface ExportProgress {
  done: number;
  count: number;
}

export interface Exported {
  file: SharedFile;
  /** How many sails and photos were listed but are no longer anywhere. */
  missing: number;
}

interface ExportOptions {
  onProgress: (progress: ExportProgress) => void;
  signal: AbortSignal;
}

const writeArchive = async ({onProgress, signal}: ExportOptions) => {
  const account = currentAccount();
  // The photos come first, as their links expire.
  const jobs = [
    ...(account.userId ? await serverJobs(account) : []),
    ...(await phoneJobs(account)),
  ];
  const archive = await openArchive();
  const missing: string[] = [];
  for (const [done, {path, run}] of jobs.entries()) {
    if (signal.aborted) {
      throw new Error('The export was cancelled.');
    }
    onProgress({done, count: jobs.length});
    await run(archive).catch(error => {
      if (!['not_found', 'deleted'].includes(failureOf(error).code)) {
        throw error;
      }
      missing.push(path);
    });
  }
  onProgress({done: jobs.length, count: jobs.length});
  if (missing.length > 0) {
    await archive.addText('missing.txt', missing.join('\n'));
  }
  const today = isoNow().slice(0, 10);
  const file = await archive.finish(`sailtrack-${today}.zip`);
  return {file, missing: missing.length};
};

/** Zips all that the server and this phone hold on me, with one sail in memory at a time. */
export const exportEverything = (options: ExportOptions): Promise<Exported> =>
  withLock('export', () =>
    writeArchive(options).catch(async error => {
      await removeArchive();
      throw isFull(error) ? new FailureError('disk_full') : error;
    }),
  );
