/** Expo inlines this value at build time. `app.config.ts` fails a release build without it. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');
