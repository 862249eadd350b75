import Config from 'react-native-config';

function getSetting(name: string): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`${name} is not set in this build's environments/*.env`);
  }
  return value;
}

export function getApiUrl(): string {
  return getSetting('API_URL').replace(/\/+$/, '');
}

export function getAppGroup(): string {
  return getSetting('APP_GROUP');
}
