import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { compileModsAsync, XML } from 'expo/config-plugins';
import appConfig from '../../app.config';
import withAndroidBackupRules from '../../plugins/withAndroidBackupRules';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';

const MANIFEST = '<manifest><application android:name=".MainApplication" /></manifest>';
const EXCLUDE_ALL = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

let sourceDirectory;

beforeEach(async () => {
  const projectRoot = createTemporaryDirectory();
  sourceDirectory = path.join(projectRoot, 'android/app/src/main');
  mkdirSync(sourceDirectory, { recursive: true });
  writeFileSync(path.join(sourceDirectory, 'AndroidManifest.xml'), MANIFEST);
  await compileModsAsync(withAndroidBackupRules({}), { projectRoot, platforms: ['android'] });
});

function readXml(relativePath) {
  return XML.readXMLAsync({ path: path.join(sourceDirectory, relativePath) });
}

/** Reads the resource that an attribute of the manifest's application element refers to. */
async function readRules(attribute, resourceDirectory) {
  const { manifest } = await readXml('AndroidManifest.xml');
  const resourceName = manifest.application[0].$[attribute].replace('@xml/', '');
  return readXml(`res/${resourceDirectory}/${resourceName}.xml`);
}

test("the app uses these rules in place of expo-secure-store's", () => {
  expect(appConfig.plugins).toContain('./plugins/withAndroidBackupRules');
  expect(appConfig.plugins).toContainEqual([
    'expo-secure-store',
    expect.objectContaining({ configureAndroidBackup: false }),
  ]);
});

test('Android 12 transfers only the files directory to a new phone', async () => {
  const rules = await readRules('android:dataExtractionRules', 'xml');

  expect(rules['data-extraction-rules']['device-transfer']).toEqual([
    { include: [{ $: { domain: 'file', path: '.' } }] },
  ]);
});

test('Android 12 puts nothing in the cloud backup', async () => {
  const rules = await readRules('android:dataExtractionRules', 'xml');

  expect(rules['data-extraction-rules']['cloud-backup']).toEqual([EXCLUDE_ALL]);
});

test('Android 9 to 11 includes the files directory only in a transfer', async () => {
  const rules = await readRules('android:fullBackupContent', 'xml-v28');

  expect(rules['full-backup-content']).toEqual({
    include: [{ $: { domain: 'file', path: '.', requireFlags: 'deviceToDeviceTransfer' } }],
  });
});

test('Android 8 and earlier includes nothing', async () => {
  const rules = await readRules('android:fullBackupContent', 'xml');

  expect(rules['full-backup-content']).toEqual(EXCLUDE_ALL);
});
