export const about = {
  title: 'About',
  processing: {
    title: 'Made on your phone',
    description: 'All processing happens on the phone. Your photos and videos are never uploaded.',
  },
  location: {
    title: 'Location removed',
    description: 'Exported files do not say where they were taken.',
  },
  access: { title: 'Only the files you pick', description: 'The app cannot browse your gallery.' },
  price: { title: 'Free', description: 'No account, no ads, no watermark.' },
  formatVersion: (version: string) => `Version ${version}`,
};
