import type { Scenarios } from './scenario';

export const editorScenarios: Scenarios = {
  'editor-clips': async ({ app, captureScreen }) => {
    await app.launchApp();
    await app.pickSample('clips', 'landscape');
    await app.getButton('Export').waitFor();
    await captureScreen('editor-clips');
  },
};
