import { createFakeApi } from '../../testing/fakeApi';
import { createFakeDevice } from '../../testing/fakeDevice';
import { actUntilIdle, renderDataHook } from '../../testing/renderDataHook';
import { useIncomingLink } from './useIncomingLink';
import { useSessionActions } from './useSessionActions';

jest.useFakeTimers();

const SHARE_LINK = 'oskastund://share?text=https%3A%2F%2Fshop.example%2Fp';
const EMAIL = 'anna@example.com';

function setUp({ isSignedIn }: { isSignedIn: boolean }) {
  const api = createFakeApi();
  const user = api.seedUser({ email: EMAIL });
  const device = createFakeDevice(api, isSignedIn ? { user } : {});
  const onLink = jest.fn();
  const startApp = (isReady = true) =>
    renderDataHook(
      device,
      (isNavigatorReady: boolean) => {
        useIncomingLink(isNavigatorReady, link => onLink(link));
        return useSessionActions();
      },
      isReady,
    );
  return { api, device, onLink, startApp };
}

test('delivers the link of a cold start once, when the navigator is ready', async () => {
  const { device, onLink, startApp } = setUp({ isSignedIn: true });
  device.openLink(SHARE_LINK);
  const { rerender } = await startApp(false);
  expect(onLink).not.toHaveBeenCalled();

  rerender(true);
  rerender(true);

  expect(onLink.mock.calls).toMatchObject([
    [{ url: 'https://shop.example/p' }],
  ]);
});

test('delivers the same link again when it is shared again', async () => {
  const { device, onLink, startApp } = setUp({ isSignedIn: true });
  await startApp();

  await actUntilIdle(() => device.openLink(SHARE_LINK));
  await actUntilIdle(() => device.openLink(SHARE_LINK));

  expect(onLink).toHaveBeenCalledTimes(2);
});

test('does not deliver a link again after a restart', async () => {
  const { device, onLink, startApp } = setUp({ isSignedIn: true });
  device.openLink(SHARE_LINK);
  (await startApp()).unmount();

  await startApp();

  expect(onLink).toHaveBeenCalledTimes(1);
});

test('keeps a link through a restart until sign-in', async () => {
  const { api, device, onLink, startApp } = setUp({ isSignedIn: false });
  device.openLink('oskastund://invites/abc');
  (await startApp()).unmount();
  const session = (await startApp()).result.current;
  expect(onLink).not.toHaveBeenCalled();

  await actUntilIdle(() => session.requestCode(EMAIL));
  await actUntilIdle(() => session.verifyCode(EMAIL, api.getSignInCode(EMAIL)));

  expect(onLink.mock.calls).toEqual([[{ type: 'invite', token: 'abc' }]]);
});

test('delivers the stored links, then those that arrive at the start', async () => {
  const { device, onLink, startApp } = setUp({ isSignedIn: true });
  device.openLink('oskastund://share?text=first');
  (await startApp(false)).unmount();
  device.openLink('oskastund://share?text=second');
  device.openLink('oskastund://share?text=third');

  await startApp();

  const texts = onLink.mock.calls.map(([link]) => link.text);
  expect(texts).toEqual(['first', 'second', 'third']);
});
