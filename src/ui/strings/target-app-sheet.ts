import type { TargetApp } from '../../model/export-options';

export const targetAppSheet = {
  title: 'Where is it going?',
  subtitle: 'Each app has its own limits. We size the file to fit.',
  descriptions: {
    any: 'Up to 1080p. The app may compress it.',
    whatsapp: '720p, each clip under 16 MB',
    signal: 'Sized to avoid a second compression',
    telegram: 'Sized to avoid a second compression',
  } satisfies Record<TargetApp, string>,
};
