import { z } from 'zod';
import { parseJsonColumn } from '../../../repositories/sql';

const PREFERENCE_KEY = 'lastMeter';
const deviceSchema = z.object({ id: z.string(), name: z.string().nullable() });

/** Returns { id, name } of the last connected meter, or null. */
export async function readSavedMeter(preferences) {
  return parseJsonColumn(deviceSchema, await preferences.getItem(PREFERENCE_KEY)) ?? null;
}

export function writeSavedMeter(preferences, { id, name }) {
  return preferences.setItem(PREFERENCE_KEY, JSON.stringify({ id, name }));
}

export function removeSavedMeter(preferences) {
  return preferences.removeItem(PREFERENCE_KEY);
}
