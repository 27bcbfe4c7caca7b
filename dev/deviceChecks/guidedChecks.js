// The checks that need a person. prompts is { showInstruction(text), askQuestion(text) }, where
// askQuestion resolves to whether the answer was yes.
import { assertEqual, waitForEvent, withTimeout } from './assertions';
import { buildScratchDocument } from './scratchData';

const SCAN_TIMEOUT_MS = 30000;
const READING_TIMEOUT_MS = 60000;

async function assertConfirmed(prompts, question) {
  if (!(await prompts.askQuestion(question))) throw new Error(`The answer to "${question}" was no`);
}

async function findMeter(meter) {
  const scan = new Promise((onDevice, onError) => meter.startScan({ onDevice, onError }));
  try {
    return await withTimeout(scan, { name: 'meter', timeoutMs: SCAN_TIMEOUT_MS });
  } finally {
    meter.stopScan();
  }
}

async function checkMeter({ meter }, prompts) {
  prompts.showInstruction('Looking for a meter…');
  const device = await findMeter(meter);
  const deviceName = device.name ?? device.id;
  try {
    await meter.connect(device.id);
    prompts.showInstruction(`Connected to ${deviceName}. Take a measurement.`);
    const options = { name: `reading from ${deviceName}`, timeoutMs: READING_TIMEOUT_MS };
    const lengthMm = Math.round(await waitForEvent(meter.onReading, options));
    await assertConfirmed(prompts, `Does the meter show ${lengthMm} mm?`);
    return { detail: `${lengthMm} mm from ${deviceName}` };
  } finally {
    await meter.disconnect();
  }
}

async function checkSharing({ printing, sharing }, prompts) {
  const fileName = 'Orçamento-teste.pdf';
  const uri = await printing.printPdf(buildScratchDocument(2));
  await sharing.shareFile({ uri, fileName, mimeType: 'application/pdf' });
  await assertConfirmed(prompts, `Did ${fileName} arrive and open?`);
  await assertConfirmed(prompts, 'Does each frame have equal margins at the top and both sides?');
  return { detail: `${fileName} arrived with its margins` };
}

async function checkPurchase({ billing }, prompts) {
  const priceText = await billing.getPriceText();
  const isTrialEligible = await billing.isTrialEligible();
  prompts.showInstruction(`Confirm the purchase of ${priceText}.`);

  assertEqual('outcome', await billing.purchase('monthly'), 'purchased');
  assertEqual('active after purchase', (await billing.getEntitlement()).active, true);
  assertEqual('active after restore', (await billing.restore()).active, true);
  return { detail: `${priceText}, ${isTrialEligible ? 'with' : 'without'} a trial` };
}

export const GUIDED_CHECKS = [
  {
    title: 'Laser meter',
    instruction: 'Turn on one meter and its Bluetooth.',
    serviceNames: ['meter'],
    performCheck: checkMeter,
  },
  {
    title: 'Share sheet',
    instruction: 'Send the PDF to yourself, open it and come back.',
    serviceNames: ['printing', 'sharing'],
    performCheck: checkSharing,
  },
  {
    title: 'Purchase',
    instruction: "Sign in with the store's test account. A real account is charged.",
    serviceNames: ['billing'],
    performCheck: checkPurchase,
  },
];
