import Constants from 'expo-constants';

/** The `host:port` of the Metro server that served this bundle. */
export function getServerAddress(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is missing. Use `npm run dev -- --lan`.');
  return hostUri;
}
