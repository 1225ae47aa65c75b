import path from 'node:path';

export const DEV_DIRECTORY = path.dirname(__dirname);
export const ILLUSTRATIONS_DIRECTORY = path.join(DEV_DIRECTORY, '../assets/illustrations');
export const DEFAULT_DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');

/** Every instance shares the generated samples, whatever its own data directory is. */
export const SAMPLE_CACHE_DIRECTORY = path.join(DEFAULT_DATA_DIRECTORY, 'samples');
