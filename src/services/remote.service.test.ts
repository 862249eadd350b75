import axios from 'axios';
import { Scenario } from '../testing/startApp';

jest.useFakeTimers();

let scenario: Scenario;

beforeEach(async () => {
  scenario = await Scenario.start();
});

test('findProduct resolves to null for an unknown barcode', async () => {
  expect(await scenario.account.remote.findProduct('4006381333931')).toBeNull();
});

test('findProduct rejects when offline', async () => {
  await scenario.setConnected(false);
  await expect(
    scenario.account.remote.findProduct('4006381333931'),
  ).rejects.toMatchObject({ code: 'offline' });
});

test('an API error keeps its code, status and fields', async () => {
  await expect(
    scenario.account.remote.previewLink('ftp://shop.example'),
  ).rejects.toMatchObject({
    code: 'validation_failed',
    status: 400,
    fields: { url: 'invalid' },
  });
});

test('waits 8 s for a request, and 10 s for a link preview', async () => {
  const adapter = jest.fn(scenario.api.adapter);
  axios.defaults.adapter = adapter;
  await scenario.restart();
  adapter.mockClear();

  await scenario.account.remote.getReceivedInvites();
  await scenario.account.remote.previewLink('https://shop.example/p/1');

  const timeouts = adapter.mock.calls.map(([config]) => config.timeout);
  expect(timeouts).toEqual([8000, 10_000]);
});

test("downloadCards sends the session's token", async () => {
  const { files, apiUrl } = scenario.device.services;
  const downloadFile = jest.spyOn(files, 'downloadFile');

  await scenario.account.remote.downloadCards(scenario.list.id);

  expect(downloadFile).toHaveBeenCalledWith({
    url: `${apiUrl}/lists/${scenario.list.id}/cards.pdf`,
    headers: { Authorization: `Bearer ${scenario.api.requests[0].token}` },
    name: 'oskastund-cards.pdf',
  });
});

test("downloadExport does not save a captive portal's page", async () => {
  scenario.api.setNetwork('captivePortal');
  await expect(scenario.account.remote.downloadExport()).rejects.toMatchObject({
    code: 'offline',
  });
});
