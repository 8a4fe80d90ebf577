import Constants from 'expo-constants';

import { getApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: null }));

function setExpoConfig(expoConfig: object) {
  Object.assign(Constants, { expoConfig });
}

test('the configured URL takes precedence over the host of Metro', () => {
  setExpoConfig({ hostUri: '192.168.1.20:8081', extra: { apiUrl: 'https://oblo.example.com' } });
  expect(getApiUrl()).toBe('https://oblo.example.com');
});

test('without a configured URL the app uses the dev server on the host of Metro', () => {
  setExpoConfig({ hostUri: '192.168.1.20:8081', extra: { devServerPort: '8080' } });
  expect(getApiUrl()).toBe('http://192.168.1.20:8080');
});

test('without a configured URL or Metro the error names OBLO_API_URL', () => {
  setExpoConfig({ extra: { devServerPort: '8080' } });
  expect(getApiUrl).toThrow('OBLO_API_URL');
});
