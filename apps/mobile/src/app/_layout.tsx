export { RootLayout as default } from '@/shell/root-layout';

// Puts the tabs under a screen that a link or a reload opens.
export const unstable_settings = { anchor: '(tabs)' };
