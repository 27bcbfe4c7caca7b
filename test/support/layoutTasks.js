import { packFirstFitDecreasing } from '../../lib/cutting/firstFitDecreasing';
import { buildProblem } from '../../lib/cutting/problem';

/** Runs a task of lib/cutting without pausing, and returns its result. */
export function runToCompletion(task) {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Returns the patterns that first-fit decreasing alone gives for job. */
export function layoutFirstFit(job) {
  return runToCompletion(packFirstFitDecreasing(runToCompletion(buildProblem(job))));
}
