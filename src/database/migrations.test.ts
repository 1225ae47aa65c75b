import { readFileSync } from 'node:fs';

import { migrateDatabase } from './migrations';
import { createRepositories } from './repositories';
import { openSqliteDatabase } from '../../dev/host/sqlite-database';

let database;
beforeEach(() => {
  database = openSqliteDatabase(':memory:');
});

it('brings a new database to version 1', async () => {
  await migrateDatabase(database);

  expect(await database.executeSql('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

it('refuses a database from a newer release', async () => {
  await database.executeSql('PRAGMA user_version = 99');

  await expect(migrateDatabase(database)).rejects.toThrow('user_version (99)');
});

it('rolls back a migration that fails halfway', async () => {
  await database.executeSql('CREATE TABLE Settings (conflict)');

  await expect(migrateDatabase(database)).rejects.toThrow('already exists');

  const tables = await database.executeSql('SELECT name FROM sqlite_schema');
  expect(tables).toEqual([{ name: 'Settings' }]);
});

describe('a database stored by format version 1', () => {
  let repositories;

  beforeEach(async () => {
    const statements = readFileSync('test/fixtures/database-v1.sql', 'utf8').trim().split(/;\n/);
    await database.executeBatch(statements.map((sql) => ({ sql })));
    await migrateDatabase(database);
    repositories = createRepositories(database, 'file:///app/');
  });

  it('opens its job', async () => {
    expect(await repositories.jobs.findJob('job-1')).toEqual({
      id: 'job-1',
      mode: 'full',
      sourceUri: 'file:///app/jobs/job-1/source.mp4',
      sourceDurationMs: 300_000,
      sourceWidth: 3840,
      sourceHeight: 2160,
      sourceIsHdr: true,
      sourceSizeBytes: 5_000_000_000,
      trimStartMs: 30_000,
      trimEndMs: 75_000,
      frame: 'blur',
      clipLengthS: null,
      quality: 16,
      photoVideoS: null,
      targetApp: 'telegram',
      isMuted: false,
      status: 'done',
      progress: 1,
      currentStep: 1,
      totalSteps: 1,
      nextOutputIndex: 2,
      errorCode: null,
      createdAt: '2027-01-09T06:00:00.000Z',
      finishedAt: '2027-01-09T06:00:20.000Z',
    });
  });

  it('opens its output', async () => {
    expect(await repositories.outputs.listOutputs('job-1')).toEqual([
      {
        id: 'output-1',
        jobId: 'job-1',
        index: 1,
        fileUri: 'file:///app/jobs/job-1/outputs/video-20270109-060000.mp4',
        kind: 'video',
        durationMs: 45_000,
        width: 720,
        height: 1280,
        sizeBytes: 15_900_000,
        meetsTargetApp: true,
        savedToGallery: false,
      },
    ]);
  });

  it('opens its settings', async () => {
    expect(await repositories.settings.loadSettings()).toEqual({
      defaultClipLengthS: 90,
      defaultQuality: 'best',
      defaultFrame: 'bars',
      defaultTargetApp: 'signal',
      tipDismissed: true,
    });
  });

  it('deletes the outputs with their job', async () => {
    await repositories.jobs.deleteJobs(['job-1']);

    expect(await database.executeSql('SELECT * FROM Output')).toEqual([]);
  });

  it('does not let a late failure overwrite a done job', async () => {
    await repositories.jobs.markJobFailed('job-1', 'interrupted');

    expect((await repositories.jobs.findJob('job-1')).status).toBe('done');
  });
});
