import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  type Dialect,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
} from 'kysely';
import {LRUCache} from 'lru-cache';

export const sqliteFile = (dataDir: string) => join(dataDir, 'sailtrack.db');

const connect = (file: string): SqliteDatabase => {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // A commit returns only once it is on the disk.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Deleted tracks and accounts are overwritten, not left in free pages.
  sqlite.pragma('secure_delete = ON');
  // 64 MB holds the indexes that 10,000 sailors' feeds go through.
  sqlite.pragma('cache_size = -64000');
  sqlite.pragma('temp_store = MEMORY');
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    // A deferred transaction would fail, not wait, when an operator's command writes meanwhile.
    memoMethod: text =>
      sqlite.prepare(text === 'begin' ? 'begin immediate' : text),
  });
  return {
    prepare: text => statements.memo(text),
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
};

/** So that a migration cut short leaves no half-built schema. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export const sqliteDialect = (file: string): Dialect =>
  Object.assign(new SqliteDialect({database: async () => connect(file)}), {
    createAdapter: () => new AtomicMigrationAdapter(),
  });
