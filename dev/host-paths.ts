/** The URL paths that the host answers itself. It forwards every other request to Metro. */
export const HOST_PATHS = {
  phoneFrame: '/phone',
  rpc: '/host/rpc',
  files: '/host/files',
  upload: '/host/upload',
  illustrations: '/host/illustrations',
};

/** The directory under `HOST_PATHS.files` that stands in for app storage. */
export const APP_STORAGE_DIRECTORY_NAME = 'app';
