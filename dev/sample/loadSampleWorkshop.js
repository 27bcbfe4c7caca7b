import { Mutex } from 'async-mutex';
import { saveWorkshop } from '../../features/settings/services/saveWorkshop';
import { resolveLanguage } from '../../locales';
import { getClient, insertClient } from '../../repositories/clients';
import { getSettings } from '../../repositories/settings';
import { saveSheetPrice } from '../../repositories/sheetPrices';
import { describeApartment } from './apartment';
import { describeKitchen } from './kitchen';
import { saveSampleAppointment, saveSampleJob } from './saveSampleJob';
import { SAMPLE_TEXTS } from './texts';
import { describeTvPanel } from './tvPanel';
import { describeWardrobe } from './wardrobe';
import { describeWorkshop } from './workshop';

const CLIENT_WITHOUT_PROJECT = {
  id: '5a3c1e00-0000-4000-8000-000000000004',
  name: 'Padaria Central',
  phone: '(11) 90000-0104',
  address: 'Praça da Matriz, 12',
  city: 'Jundiaí',
};
const FIRST_MEASURING = { type: 'measuring', inDays: 1, hour: 14, leadMin: 60 };

const loadMutex = new Mutex();

async function saveSampleSettings(services, { settings, sheetPrices }, logoUri) {
  for (const sheetPrice of sheetPrices) {
    await services.database.runTransaction(saveSheetPrice, sheetPrice);
  }
  await saveWorkshop(services, { ...settings, logo: { pickedUri: logoUri } });
}

async function saveMissingRecords(services, imageUris) {
  const { database, localization } = services;
  const isMissing = async (client) => !(await database.runQuery(getClient, client.id));
  const settings = await database.runQuery(getSettings);
  const language = settings.language ?? resolveLanguage(localization.listLocales());
  const texts = SAMPLE_TEXTS[language];

  if (!settings.workshopName) {
    await saveSampleSettings(services, describeWorkshop(texts), imageUris.logo);
  }
  for (const describeJob of [
    describeWardrobe,
    describeTvPanel,
    describeApartment,
    describeKitchen,
  ]) {
    const job = describeJob(texts);
    if (await isMissing(job.client)) await saveSampleJob(services, job, { imageUris, language });
  }
  if (await isMissing(CLIENT_WITHOUT_PROJECT)) {
    const clientId = CLIENT_WITHOUT_PROJECT.id;
    await database.runTransaction(insertClient, CLIENT_WITHOUT_PROJECT);
    await saveSampleAppointment(services, { ...FIRST_MEASURING, clientId });
  }
}

/**
 * Adds the sample clients that are missing, in the app's language. A workshop that has a name keeps
 * its settings and prices. imageUris is the result of loadSampleImages.
 */
export function loadSampleWorkshop(services, imageUris) {
  return loadMutex.runExclusive(() => saveMissingRecords(services, imageUris));
}
