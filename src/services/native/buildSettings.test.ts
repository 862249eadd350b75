import Config from 'react-native-config';
import { getApiUrl } from './buildSettings';

jest.mock('react-native-config', () => ({}));

test('removes a trailing slash from API_URL', () => {
  Config.API_URL = 'https://oskastund.example/';
  expect(getApiUrl()).toBe('https://oskastund.example');
});

test('names the setting when the build lacks it', () => {
  Config.API_URL = undefined;
  expect(getApiUrl).toThrow('API_URL is not set');
});
