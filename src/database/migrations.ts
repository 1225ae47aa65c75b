import * as v from 'valibot';

import type { Database } from '../services/services';

/**
 * Entry N holds the statements that upgrade schema version N to N + 1. A released entry never
 * changes. Paths are relative to app storage, because the iOS container moves on update.
 */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE Job (
      id TEXT PRIMARY KEY,
      mode TEXT NOT NULL,
      sourcePath TEXT NOT NULL,
      hasSourceCopy INTEGER NOT NULL DEFAULT 1,
      sourceDurationMs INTEGER,
      sourceWidth INTEGER NOT NULL,
      sourceHeight INTEGER NOT NULL,
      sourceIsHdr INTEGER NOT NULL,
      sourceSizeBytes INTEGER NOT NULL,
      trimStartMs INTEGER NOT NULL,
      trimEndMs INTEGER NOT NULL,
      frame TEXT NOT NULL,
      clipLengthS INTEGER,
      quality ANY,
      photoVideoS INTEGER,
      targetApp TEXT NOT NULL,
      isMuted INTEGER NOT NULL,
      status TEXT NOT NULL,
      progress REAL NOT NULL,
      currentStep INTEGER NOT NULL,
      totalSteps INTEGER NOT NULL,
      nextOutputIndex INTEGER NOT NULL,
      errorCode TEXT,
      createdAt TEXT NOT NULL,
      finishedAt TEXT
    ) STRICT`,
    'CREATE INDEX JobByCreation ON Job (createdAt, id)',
    `CREATE TABLE Output (
      id TEXT PRIMARY KEY,
      jobId TEXT NOT NULL REFERENCES Job (id) ON DELETE CASCADE,
      "index" INTEGER NOT NULL,
      filePath TEXT NOT NULL,
      kind TEXT NOT NULL,
      durationMs INTEGER,
      width INTEGER NOT NULL,
      height INTEGER NOT NULL,
      sizeBytes INTEGER NOT NULL,
      meetsTargetApp INTEGER NOT NULL,
      savedToGallery INTEGER NOT NULL,
      UNIQUE (jobId, "index")
    ) STRICT`,
    `CREATE TABLE Settings (
      id INTEGER PRIMARY KEY ON CONFLICT REPLACE CHECK (id = 1),
      defaultClipLengthS INTEGER NOT NULL,
      defaultQuality ANY NOT NULL,
      defaultFrame TEXT NOT NULL,
      defaultTargetApp TEXT NOT NULL,
      tipDismissed INTEGER NOT NULL
    ) STRICT`,
  ],
];

/** Configures the connection and upgrades the schema, one transaction per version. */
export async function migrateDatabase(database: Database): Promise<void> {
  await database.executeSql('PRAGMA foreign_keys = ON');
  const [versionRow] = await database.executeSql('PRAGMA user_version');
  const storedVersion = v.parse(v.number(), versionRow?.user_version);
  if (storedVersion > MIGRATIONS.length) {
    throw new RangeError(
      `user_version (${storedVersion}) is newer than the supported version (${MIGRATIONS.length})`,
    );
  }

  for (const [version, statements] of MIGRATIONS.entries()) {
    if (version >= storedVersion) {
      const versionedStatements = [...statements, `PRAGMA user_version = ${version + 1}`];
      await database.executeBatch(versionedStatements.map((sql) => ({ sql })));
    }
  }
}
