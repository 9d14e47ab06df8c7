export const API_URL = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;
export const PREVIEW_URL = `http://127.0.0.1:${process.env.PREVIEW_PORT ?? 5173}`;
export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://localhost/tolka_e2e';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const CHROMIUM_ARGUMENTS = [
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  '--autoplay-policy=no-user-gesture-required',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];
