import type { ConfigContext } from 'expo/config';

/** The settings are in app.json. This only stops a release that would send tokens and answers in the clear. */
export default function checkRelease({ config }: ConfigContext): ConfigContext['config'] {
  if (process.env.NODE_ENV === 'production' && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('A release needs EXPO_PUBLIC_API_URL set to the server’s https:// address.');
  }
  return config;
}
