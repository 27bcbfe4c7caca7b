import { PROJECT_STATUSES } from '../constants/statuses';
import { updateProject } from './projects';

/** Returns { [status]: count } of the project's records that support each status after 'draft'. */
function countStatusCauses(connection, projectId) {
  return connection.getFirstAsync(
    `SELECT
       EXISTS (SELECT 1 FROM measurementNotes JOIN dimensions ON noteId = measurementNotes.id
         WHERE projectId = ?1 AND valueMm IS NOT NULL) AS measured,
       EXISTS (SELECT 1 FROM modules WHERE projectId = ?1) AS designed,
       (SELECT count(*) FROM quotes
         WHERE projectId = ?1 AND (pdfPath IS NOT NULL OR status = 'sent')) AS quoted,
       (SELECT count(*) FROM quotes WHERE projectId = ?1 AND status = 'accepted') AS approved,
       (SELECT count(*) FROM appointments
         WHERE projectId = ?1 AND type = 'delivery' AND done) AS delivered`,
    [projectId],
  );
}

function getSupportedStatus(causeCounts) {
  return PROJECT_STATUSES.findLast((status) => causeCounts[status] > 0) ?? 'draft';
}

/**
 * Awaits writeRecords. If that added a cause of any status, or removed the last cause of the
 * furthest one, sets the status that the project's records now support. Any other write leaves a
 * status that the joiner chose. A null projectId has no records, and so changes no project.
 */
export async function trackProjectStatus(connection, projectId, writeRecords) {
  const previousCounts = await countStatusCauses(connection, projectId);
  await writeRecords();
  const counts = await countStatusCauses(connection, projectId);
  const status = getSupportedStatus(counts);
  const hasNewCause = Object.keys(counts).some((key) => counts[key] > previousCounts[key]);
  if (hasNewCause || status !== getSupportedStatus(previousCounts)) {
    await updateProject(connection, projectId, { status });
  }
}

/** trackProjectStatus for the project, if any, that the row id of table belongs to. */
export async function trackOwnerStatus(connection, table, id, writeRecords) {
  const row = await connection.getFirstAsync(`SELECT projectId FROM ${table} WHERE id = ?`, [id]);
  await trackProjectStatus(connection, row?.projectId ?? null, writeRecords);
}
