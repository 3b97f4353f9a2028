import type { Database } from "better-sqlite3";
import { mapValues } from "es-toolkit";
import {
  Kysely,
  type Migration,
  type MigrationProvider,
  Migrator,
  type QueryExecutorProvider,
  type RawBuilder,
  sql,
  SqliteDialect,
} from "kysely";

/** SQL statements by migration name. Names sort in the order of execution and never change. */
export type Migrations = Record<string, string[]>;

function createMigration(statements: string[]): Migration {
  return {
    async up(database) {
      for (const statement of statements) await sql.raw(statement).execute(database);
    },
  };
}

/** Fails for a database that a newer version of the companion has migrated. */
export async function migrateDatabase<Tables>(
  connection: Database,
  migrations: Migrations,
): Promise<Kysely<Tables>> {
  const database = new Kysely<Tables>({ dialect: new SqliteDialect({ database: connection }) });
  const provider: MigrationProvider = {
    getMigrations: () => Promise.resolve(mapValues(migrations, createMigration)),
  };
  // Kysely opens no transaction of its own for SQLite, so a crash could leave half a migration.
  connection.exec("BEGIN IMMEDIATE");
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) {
    connection.close();
    throw new Error(`Cannot migrate ${connection.name}`, { cause: error });
  }
  connection.exec("COMMIT");
  return database;
}

/**
 * Runs a query that aggregates its rows into one JSON value, which takes a fraction of the time
 * and memory of an object per row.
 */
export async function queryJson<Value>(
  database: QueryExecutorProvider,
  query: RawBuilder<unknown>,
): Promise<Value> {
  const { rows } = await sql<{ json: string }>`SELECT (${query}) AS json`.execute(database);
  return JSON.parse(rows[0]?.json ?? "null") as Value;
}

/** The right side of `IN` as one parameter, so that the list's length has no limit. */
export function toSqlList<Value extends string | number>(
  values: readonly Value[],
): RawBuilder<Value> {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
