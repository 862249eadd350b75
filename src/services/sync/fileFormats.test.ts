import { localeAtom } from '../../state/session.atoms';
import { createFakeApi } from '../../testing/fakeApi';
import { createFakeDevice } from '../../testing/fakeDevice';
import { startApp } from '../../testing/startApp';
// A device's storage as the first release wrote it. Never edit it; add a fixture for a new version.
import formatVersion1 from './fixtures/formatVersion1.json';

jest.useFakeTimers();

async function startOffline(fixture: Record<'files' | 'values', object>) {
  const device = createFakeDevice(createFakeApi());
  for (const area of ['files', 'values'] as const) {
    for (const [name, content] of Object.entries(fixture[area])) {
      device.disk[area].set(name, JSON.stringify(content));
    }
  }
  device.setConnected(false);
  return { device, app: await startApp(device) };
}

describe('format version 1', () => {
  test('opens the session, the language and the waiting link', async () => {
    const { app } = await startOffline(formatVersion1);

    expect(app.getSession().user?.email).toBe('anna@example.com');
    expect(app.services.store.get(localeAtom)).toBe('pl');
    expect(app.services.incomingLinks.takeLinks()).toEqual([
      { type: 'invite', token: 'fixture-invite' },
    ]);
  });

  test('opens the list with its queued edits applied in order', async () => {
    const { app } = await startOffline(formatVersion1);

    expect(Object.values(app.getState().listsById)).toMatchObject([
      {
        title: 'Brúðkaup',
        items: [
          { name: 'Vasi' },
          { name: 'Glös', quantity: 8, shop: null },
          { name: 'Tjald' },
        ],
      },
    ]);
  });

  test('opens the report of a rejected edit', async () => {
    const { app } = await startOffline(formatVersion1);

    expect(app.getState().rejectedEdits).toMatchObject([
      { itemName: 'Glös', code: 'already_reserved', reservedUnits: 2 },
    ]);
  });

  test('keeps every file', async () => {
    const { device } = await startOffline(formatVersion1);

    expect([...device.disk.files.keys()]).toEqual(
      Object.keys(formatVersion1.files),
    );
  });
});
