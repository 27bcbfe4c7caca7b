/**
 * Returns a scheduler that runs only while it has an active consumer. Without one, yieldControl
 * does not resolve, so the work that awaits it is paused and keeps its progress.
 */
export function createPausableScheduler(scheduler) {
  const resumeCallbacks = [];
  let consumerCount = 0;

  async function yieldControl() {
    await scheduler.yieldControl();
    if (consumerCount === 0) await new Promise((resolve) => resumeCallbacks.push(resolve));
  }

  /** Resumes paused work. Returns the function that removes the consumer. */
  function addConsumer() {
    consumerCount += 1;
    resumeCallbacks.splice(0).forEach((resumeWork) => resumeWork());
    return () => {
      consumerCount -= 1;
    };
  }

  return { yieldControl, addConsumer };
}
