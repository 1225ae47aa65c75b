export { RootLayout as default } from '../screens/root/root-layout';

/** Puts Home under a screen that a notification opens, so that Back has somewhere to go. */
export const unstable_settings = { anchor: 'index' };
