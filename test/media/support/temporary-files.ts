import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Jest loads this module once per test file.
let rootDirectory;

beforeAll(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'clearpost-test-'));
});

afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createTemporaryDirectory() {
  return mkdtempSync(path.join(rootDirectory, 'case-'));
}

/** Returns a path in a new, empty directory. */
export function createTemporaryPath(fileName) {
  return path.join(createTemporaryDirectory(), fileName);
}
