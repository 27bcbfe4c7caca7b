import { foldSearchQuery, foldSearchText } from '../utils/text';
import { buildSearchCondition, deleteRow, insertRow, updateRow } from './sql';

function buildClientColumns({
  name,
  phone = null,
  address = null,
  city = null,
  taxId = null,
  notes = null,
}) {
  // The line feed sorts before a space, so "Ana" precedes "Ana Maria" whatever their cities.
  const searchText = [name, city ?? '', phone ?? '', phone?.replace(/\D/g, '') ?? '']
    .map(foldSearchText)
    .join('\n');
  return { name, phone, address, city, taxId, notes, searchText };
}

export function insertClient(connection, client) {
  return insertRow(connection, 'clients', {
    id: client.id,
    ...buildClientColumns(client),
    createdAt: new Date().toISOString(),
  });
}

export function updateClient(connection, client) {
  return updateRow(connection, 'clients', client.id, buildClientColumns(client));
}

export function deleteClient(connection, clientId) {
  return deleteRow(connection, 'clients', clientId);
}

export function getClient(connection, clientId) {
  return connection.getFirstAsync('SELECT * FROM clients WHERE id = ?', [clientId]);
}

/** Returns a client whose name equals name but for case, accents and spacing, or null. */
export function findClientByName(connection, name) {
  // searchText starts with the folded name and a line feed, which is char(10).
  return connection.getFirstAsync(
    'SELECT * FROM clients WHERE searchText >= ?1 || char(10) AND searchText < ?1 || char(11)',
    [foldSearchText(name)],
  );
}

/** Returns the clients that match query, by name, each with its next appointment. */
export function listClients(connection, { query = '', limit = -1 } = {}) {
  const search = buildSearchCondition('searchText', foldSearchQuery(query));
  return connection.getAllAsync(
    `SELECT clients.id, name, city, upcoming.type AS nextAppointmentType, upcoming.startsAt AS nextAppointmentAt
     FROM clients
     LEFT JOIN appointments AS upcoming ON upcoming.id = (
       SELECT id FROM appointments
       WHERE clientId = clients.id AND startsAt >= ? AND NOT done
       ORDER BY startsAt LIMIT 1)
     WHERE ${search.sql}
     ORDER BY searchText LIMIT ?`,
    [new Date().toISOString(), ...search.parameters, limit],
  );
}

/** Counts the records that deleting the client also deletes. */
export function countClientRecords(connection, clientId) {
  return connection.getFirstAsync(
    `WITH owned AS (SELECT id FROM projects WHERE clientId = ?1)
     SELECT (SELECT count(*) FROM owned) AS projectCount,
       (SELECT count(*) FROM measurementNotes WHERE projectId IN owned) AS noteCount,
       (SELECT count(*) FROM modules WHERE projectId IN owned) AS moduleCount,
       (SELECT count(*) FROM quotes WHERE projectId IN owned) AS quoteCount,
       (SELECT count(*) FROM payments WHERE projectId IN owned) AS paymentCount,
       (SELECT count(*) FROM appointments WHERE clientId = ?1) AS appointmentCount`,
    [clientId],
  );
}
