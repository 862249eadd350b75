import { Scenario } from '../testing/startApp';

jest.useFakeTimers();

test('a kept invite waits through a restart', async () => {
  const scenario = await Scenario.start();
  scenario.app.services.incomingLinks.keepInvite('abc');

  await scenario.restart();

  expect(scenario.app.services.incomingLinks.takeLinks()).toEqual([
    { type: 'invite', token: 'abc' },
  ]);
});
