import { localeAtom } from '../state/session.atoms';
import { createFakeApi } from '../testing/fakeApi';
import { createFakeDevice } from '../testing/fakeDevice';
import { advanceTime, Scenario, startApp } from '../testing/startApp';
import { getAccount } from '../types/generated';

jest.useFakeTimers();

let scenario: Scenario;

beforeEach(async () => {
  scenario = await Scenario.start({ items: [{ name: 'Teapot' }] });
});

async function expireSessionWithPendingEdit() {
  scenario.api.expireSessions();
  await scenario.account.items.toggleFavourite(scenario.items[0]);
  await advanceTime();
}

test('restores the session and the lists without the network', async () => {
  await scenario.setConnected(false);

  await scenario.restart();

  expect(scenario.app.getSession().user).toEqual(scenario.user);
  expect(scenario.items).toMatchObject([{ name: 'Teapot' }]);
});

test('starts signed out when the stored session is corrupt', async () => {
  scenario.device.disk.values.set('session', '{"version":1,"da');
  await scenario.restart();
  expect(scenario.app.getSession().status).toBe('signedOut');
});

test('a wrong code is invalid_code and no expired session', async () => {
  const { session } = scenario.app.services;
  await session.signOut();

  await expect(
    session.verifyCode(scenario.user.email, '000000'),
  ).rejects.toMatchObject({ code: 'invalid_code' });

  expect(scenario.app.getSession().expiredEmail).toBeNull();
});

describe('after a 401', () => {
  beforeEach(expireSessionWithPendingEdit);

  test('the user is signed out and sees no list', () => {
    expect(scenario.app.getSession()).toMatchObject({
      status: 'signedOut',
      expiredEmail: scenario.user.email,
    });
    expect(scenario.app.getState().listsById).toEqual({});
  });

  test('the queue is sent when the same account signs in', async () => {
    await scenario.restart();
    await scenario.signIn(scenario.user.email);
    expect(scenario.serverItems[0].favourite).toBe(true);
  });

  test('another account neither sees nor sends the cache and the queue', async () => {
    const partner = scenario.api.seedUser();
    scenario.api.seedMember(scenario.list.id, partner);

    await scenario.signIn(partner.email);

    expect(scenario.items[0].favourite).toBe(false);
    expect(scenario.serverItems[0].favourite).toBe(false);
  });

  test("the queue survives another account's sign-out", async () => {
    await scenario.signIn('other@example.com');
    await scenario.app.services.session.signOut();

    await scenario.signIn(scenario.user.email);

    expect(scenario.serverItems[0].favourite).toBe(true);
  });
});

describe('signOut', () => {
  test('ends the session on the server', async () => {
    await scenario.app.services.session.signOut();
    await advanceTime();
    expect(scenario.api.requests.at(-1)).toMatchObject({
      operation: 'signOut',
      responseStatus: 204,
    });
  });

  test('leaves nothing on the device, also offline', async () => {
    await scenario.setConnected(false);
    await scenario.account.items.toggleFavourite(scenario.items[0]);

    await scenario.app.services.session.signOut();

    expect(scenario.device.disk.files.size).toBe(0);
    expect(scenario.device.disk.values.size).toBe(0);
  });

  test('ignores a response that arrives afterwards', async () => {
    scenario.api.seedList(scenario.user);
    const releaseResponse = scenario.api.delayNextResponse('getList');
    scenario.account.sync.refresh();
    await advanceTime();

    await scenario.app.services.session.signOut();
    releaseResponse();
    await advanceTime();

    expect(scenario.app.getState().listsById).toEqual({});
    expect(scenario.device.disk.files.size).toBe(0);
  });
});

test('deleteAccount removes the lists from the server and the device', async () => {
  await scenario.app.services.session.deleteAccount();

  expect(scenario.api.getLists()).toEqual([]);
  expect(scenario.device.disk.files.size).toBe(0);
  expect(scenario.app.getSession().status).toBe('signedOut');
});

test('a changed name is stored for an offline start', async () => {
  await scenario.app.services.session.updateAccount({ displayName: 'Anna' });
  await scenario.setConnected(false);

  await scenario.restart();

  expect(scenario.app.getSession().user?.displayName).toBe('Anna');
});

test('stopping the app leaves no timer', async () => {
  jest.clearAllTimers();
  await scenario.setConnected(false);
  await scenario.account.items.toggleFavourite(scenario.items[0]);
  await scenario.account.items.deleteItem(scenario.items[0]);
  await advanceTime();

  scenario.app.stop();
  await advanceTime();

  expect(jest.getTimerCount()).toBe(0);
});

describe('language', () => {
  test.each([
    [['de-DE', 'pl-PL', 'en'], 'pl'],
    [['is'], 'is'],
    [['de'], 'en'],
  ])('is taken from %j as %s', async (preferredLanguages, expectedLocale) => {
    const device = createFakeDevice(createFakeApi(), { preferredLanguages });
    const app = await startApp(device);
    expect(app.services.store.get(localeAtom)).toBe(expectedLocale);
  });

  test('a choice made offline reaches the account after a restart', async () => {
    await scenario.setConnected(false);
    await scenario.app.services.session.setLocale('pl');

    await scenario.restart();
    await scenario.setConnected(true);

    const { data: user } = await getAccount(scenario.createOtherClient());
    expect(user.locale).toBe('pl');
  });
});
