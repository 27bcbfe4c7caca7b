import { act } from '@testing-library/react-native';

/** Commits sql while the app is rendered. */
export function runSql(database, sql) {
  return act(() => database.runTransaction((connection) => connection.execAsync(sql)));
}
