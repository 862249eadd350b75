import { randomBytes } from 'node:crypto';
import mysql, { type RowDataPacket } from 'mysql2/promise';
import { getDatabaseUrl, SetupError } from './environment';

const ACCESS_DENIED_CODES = [
  'ER_ACCESS_DENIED_ERROR',
  'ER_ACCESS_DENIED_NO_PASSWORD_ERROR',
  'ER_DBACCESS_DENIED_ERROR',
];

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function queryDatabase(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<RowDataPacket[]> {
  // Without TLS, MySQL 8's default login needs the server's public key; the Go driver requests it too.
  const connection = await mysql.createConnection({
    uri: databaseUrl,
    allowPublicKeyRetrieval: true,
  });
  try {
    const [rows] = await connection.query<RowDataPacket[]>(sql, values);
    return rows;
  } finally {
    await connection.end();
  }
}

/** Runs a statement whose `??` placeholder is the database name of `databaseUrl`. */
async function administerDatabase(
  databaseUrl: string,
  sql: string,
): Promise<void> {
  const serverUrl = new URL(databaseUrl);
  const databaseName = serverUrl.pathname.slice(1);
  serverUrl.pathname = '';
  try {
    await queryDatabase(serverUrl.href, sql, [databaseName]);
  } catch (error) {
    const { code = 'unknown error' } = error as NodeJS.ErrnoException;
    throw new SetupError(
      ACCESS_DENIED_CODES.includes(code)
        ? `MySQL at ${serverUrl.host} denied user "${serverUrl.username}": set DATABASE_URL to a user that may create oskastund_* databases (the README has the SQL).`
        : `MySQL at ${serverUrl.host} is unreachable (${code}): start it, or set DATABASE_URL to its address.`,
    );
  }
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  await administerDatabase(
    databaseUrl,
    'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4',
  );
}

/** Creates an empty database on the MySQL server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseUrl = new URL(getDatabaseUrl());
  databaseUrl.pathname = `oskastund_test_${randomBytes(6).toString('hex')}`;
  const url = databaseUrl.href;
  await createDatabase(url);
  return { url, drop: () => administerDatabase(url, 'DROP DATABASE ??') };
}
