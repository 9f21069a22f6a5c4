import { deleteDatabaseAsync } from 'expo-sqlite';
import { sqliteDatabaseFile } from './sqlite';

jest.mock('expo-sqlite', () => ({
  ...require('@/test/doubles/expoSqlite'),
  deleteDatabaseAsync: jest.fn(),
}));

test('a delete waits until the last connection has closed', async () => {
  const connection = await sqliteDatabaseFile.open();

  const deletion = sqliteDatabaseFile.delete();
  await connection.executeQuery('SELECT 1', []);
  expect(deleteDatabaseAsync).not.toHaveBeenCalled();

  await connection.close();
  await deletion;
  expect(deleteDatabaseAsync).toHaveBeenCalledWith('galpi.db');
});

test('text after a NUL character is kept', async () => {
  const connection = await sqliteDatabaseFile.open();

  const rows = await connection.executeQuery('SELECT ?', ['before\0 after']);

  expect(rows).toEqual([['before after']]);
  await connection.close();
});
