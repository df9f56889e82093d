import {type DBSchema, type IDBPDatabase, openDB} from 'idb';
import {refuseNewerData} from './formats';

/** An IndexedDB database, whose version the browser itself keeps and checks. */
export const openDatabase = <Schema extends DBSchema>(
  name: string,
  create: (database: IDBPDatabase<Schema>) => void,
) =>
  openDB<Schema>(name, 1, {upgrade: create}).catch((error: Error) =>
    error.name === 'VersionError' ? refuseNewerData() : Promise.reject(error),
  );
