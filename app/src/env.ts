/** Set in `.env` when the app is built. A simulator reaches local mode at the default. */
export const SERVER_URL: string = (
  process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8080'
).replace(/\/+$/, '');
