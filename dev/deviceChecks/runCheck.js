// A check is { title, instruction?, serviceNames, performCheck }. performCheck(services, prompts)
// rejects on failure, or resolves to { detail, imageUri?, status? }.
import intersection from 'lodash/intersection';
import { Platform } from 'react-native';
import { version } from '../../package.json';
import { getErrorMessage, UserError } from '../../utils/UserError';
import { withTimeout } from './assertions';
import { withScratchServices } from './scratchData';

// A native call that never settles must not block the other checks.
const AUTOMATIC_TIMEOUT_MS = 90000;
const GUIDED_TIMEOUT_MS = 300000;

const STATUS_LABELS = {
  idle: 'Not run',
  running: 'Running',
  passed: 'Passed',
  failed: 'Failed',
  skipped: 'Skipped',
};

function describeError(t, error) {
  const message = error instanceof UserError ? getErrorMessage(t, error) : error.message;
  return error.cause ? `${message} (${describeError(t, error.cause)})` : message;
}

/** Runs check on scratch data. Resolves to { status, detail, imageUri?, fakeServiceNames }. */
export async function runCheck(services, check, { t, prompts }) {
  const fakeServiceNames = intersection(check.serviceNames, services.fakeServiceNames);
  const timeoutMs = check.instruction ? GUIDED_TIMEOUT_MS : AUTOMATIC_TIMEOUT_MS;
  const performCheck = (scratchServices) =>
    withTimeout(check.performCheck(scratchServices, prompts), { name: 'result', timeoutMs });
  try {
    const result = await withScratchServices(services, performCheck);
    return { status: 'passed', fakeServiceNames, ...result };
  } catch (error) {
    return { status: 'failed', fakeServiceNames, detail: describeError(t, error) };
  }
}

export function formatStatus({ status, fakeServiceNames = [] }) {
  const label = STATUS_LABELS[status];
  return fakeServiceNames.length > 0 ? `${label} (fake ${fakeServiceNames.join(', ')})` : label;
}

export function describeEnvironment() {
  return [
    `Esquadro ${version}`,
    Platform.OS === 'web' ? 'browser' : `${Platform.OS} ${Platform.Version}`,
    Platform.constants?.Model,
    globalThis.HermesInternal && 'Hermes',
    __DEV__ ? 'development bundle, slower than a release' : 'production bundle',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatReport(resultsByTitle) {
  const lines = Object.entries(resultsByTitle).map(([title, result]) =>
    [`${title}: ${formatStatus(result)}`, result.detail].filter(Boolean).join('. '),
  );
  return [describeEnvironment(), new Date().toISOString(), '', ...lines, ''].join('\n');
}
