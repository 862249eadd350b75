import { AppState, Linking, Platform } from 'react-native';
import {
  fileContents,
  mkdir,
  resetFileSystem,
} from '../../testing/nativeFs.mock';
import { createIncomingLinks } from './incomingLinks';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../testing/nativeFs.mock'),
);
jest.mock('react-native-config', () => ({ APP_GROUP: 'group.test' }));

const INBOX_DIRECTORY = '/groups/group.test/shares-v1';
const INVITE_URL = 'https://oskastund.example/invites/abc';

function subscribe(incomingLinks = createIncomingLinks()) {
  const urls: string[] = [];
  const unsubscribe = incomingLinks.subscribe(url => urls.push(url));
  return { urls, unsubscribe };
}

function flushPromises() {
  return new Promise<void>(resolve => setImmediate(resolve));
}

function stubLaunchLink(url: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

function emitLink(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url });
}

function emitActivation() {
  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
}

function addShare(name: string, text: string) {
  mkdir(INBOX_DIRECTORY);
  fileContents.set(`${INBOX_DIRECTORY}/${name}`, text);
}

beforeEach(() => {
  resetFileSystem();
  stubLaunchLink(null);
});

describe('links', () => {
  test('delivers nothing after a launch without a link', async () => {
    const { urls } = subscribe();
    await flushPromises();
    expect(urls).toEqual([]);
  });

  test('delivers the launch link to the first subscriber only', async () => {
    stubLaunchLink(INVITE_URL);
    const incomingLinks = createIncomingLinks();
    const first = subscribe(incomingLinks);
    await flushPromises();
    first.unsubscribe();
    const second = subscribe(incomingLinks);
    await flushPromises();
    expect([first.urls, second.urls]).toEqual([[INVITE_URL], []]);
  });

  test('keeps the launch link when a subscriber leaves before it is read', async () => {
    stubLaunchLink(INVITE_URL);
    const incomingLinks = createIncomingLinks();
    subscribe(incomingLinks).unsubscribe();
    const { urls } = subscribe(incomingLinks);
    await flushPromises();
    expect(urls).toEqual([INVITE_URL]);
  });

  test('delivers once a launch link that also arrives as an event', async () => {
    stubLaunchLink(INVITE_URL);
    const { urls } = subscribe();
    emitLink(INVITE_URL);
    await flushPromises();
    expect(urls).toEqual([INVITE_URL]);
  });

  test('delivers the launch link again when the user opens it again', async () => {
    stubLaunchLink(INVITE_URL);
    const { urls } = subscribe();
    await flushPromises();
    emitLink(INVITE_URL);
    expect(urls).toEqual([INVITE_URL, INVITE_URL]);
  });
});

describe('the iOS share inbox', () => {
  test('delivers a saved text as an encoded share link', async () => {
    addShare('1.txt', 'https://shop.example/?a=1&b=2');
    const { urls } = subscribe();
    await flushPromises();
    expect(urls).toEqual([
      'oskastund://share?text=https%3A%2F%2Fshop.example%2F%3Fa%3D1%26b%3D2',
    ]);
  });

  test('delivers the oldest share first', async () => {
    addShare('2.txt', 'second');
    addShare('1.txt', 'first');
    const { urls } = subscribe();
    await flushPromises();
    expect(urls).toEqual([
      'oskastund://share?text=first',
      'oskastund://share?text=second',
    ]);
  });

  test('delivers a share once when activations overlap', async () => {
    const { urls } = subscribe();
    await flushPromises();
    addShare('1.txt', 'first');
    emitActivation();
    emitActivation();
    await flushPromises();
    expect(urls).toEqual(['oskastund://share?text=first']);
  });

  test('ignores the temporary file of an unfinished write', async () => {
    addShare('.dat.nosync1a2b', 'partial');
    const { urls } = subscribe();
    await flushPromises();
    expect(urls).toEqual([]);
  });

  test('keeps a share when the subscriber leaves before it is read', async () => {
    addShare('1.txt', 'first');
    subscribe().unsubscribe();
    await flushPromises();
    expect(fileContents.size).toBe(1);
  });

  test('is not read on Android', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    addShare('1.txt', 'first');
    const { urls } = subscribe();
    await flushPromises();
    platform.restore();
    expect(urls).toEqual([]);
  });
});
