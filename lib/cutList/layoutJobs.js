import sumBy from 'lodash/sumBy';
import { layoutSheets } from '../cutting/layoutSheets';
import { validateJob } from '../cutting/validateJob';

function countParts(job) {
  return sumBy(job.parts, 'qty');
}

/**
 * Resolves to the layout of each of jobs. onProgress receives 0 to 1 over all of them. layoutCache
 * maps the JSON of a job to its layout; a job found there is not laid out again.
 */
export async function layoutJobs(
  jobs,
  { yieldControl, signal, onProgress, layoutCache = new Map() } = {},
) {
  // A job over the part limit is refused before any other job is searched.
  jobs.forEach(validateJob);
  const totalPartCount = sumBy(jobs, countParts);
  const layouts = [];
  let finishedPartCount = 0;
  for (const job of jobs) {
    const cacheKey = JSON.stringify(job);
    const partCount = countParts(job);
    const reportProgress = (jobProgress) =>
      onProgress?.((finishedPartCount + jobProgress * partCount) / totalPartCount);
    const layout =
      layoutCache.get(cacheKey) ??
      (await layoutSheets(job, { yieldControl, signal, onProgress: reportProgress }));
    // Reinserting keeps the keys in order of last use.
    layoutCache.delete(cacheKey);
    layoutCache.set(cacheKey, layout);
    layouts.push(layout);
    finishedPartCount += partCount;
  }
  return layouts;
}
