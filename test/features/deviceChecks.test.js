import { renderAsync, screen } from '@testing-library/react-native';
import DeviceChecksScreen from '../../dev/deviceChecks/DeviceChecksScreen';
import { decodeUriBytes } from '../../dev/fakes/dataUris';
import { runEvent } from '../support/appEvents';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { createTestServices } from '../support/createTestServices';
import { pressButton, pressButtons } from '../support/userActions';

// deviceChecks.spec.js runs the automatic checks on the services of the preview.

let services;

beforeEach(async () => {
  services = await createTestServices({
    ...(await createStorageServices(createTemporaryDirectory())),
    fakeServiceNames: ['meter'],
  });
  await renderAsync(<DeviceChecksScreen services={services} />);
});

function getCheck(title) {
  return screen.getByLabelText(title);
}

test('a check fails with the value that a faulty service returned', async () => {
  services.files.getFileSize = () => 7;

  await pressButton('Run checks');

  expect(getCheck('File write, read and delete')).toHaveTextContent(
    /Failed.*sizeBytes must be 65536, got 7/,
  );
});

test('the meter check passes once the reading is confirmed, and names the fake', async () => {
  await pressButton('Start: Laser meter');
  await screen.findByText(/Take a measurement/);

  await runEvent(() => services.meter.sendReading(1234.6));
  await pressButtons('Yes', 'Share results');

  const report = Buffer.from(decodeUriBytes(services.sharing.sharedFiles[0].uri)).toString();
  expect(report.split('\n')).toContain('Laser meter: Passed (fake meter). 1235 mm from DISTO D2');
});

test('the sharing check fails if the file did not arrive', async () => {
  await pressButton('Start: Share sheet');

  await pressButton('No');

  expect(getCheck('Share sheet')).toHaveTextContent(/Failed/);
});
