import Constants from 'expo-constants';

/** Returns the configured server URL, or else the dev server on Metro's host: `localhost` is the phone itself. */
export function getApiUrl(): string {
  const { apiUrl, devServerPort } = (Constants.expoConfig?.extra ?? {}) as Record<string, string | undefined>;
  if (apiUrl) return apiUrl;

  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) throw new Error('The app was built without OBLO_API_URL and is not served by Metro.');
  return `http://${metroAddress.replace(/:\d+$/, '')}:${devServerPort}`;
}
