import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createSignedInFakes,
  fillField,
  getCurrentRouteName,
  openScreen,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import type { Invite } from '../../types/generated';

const USER_EMAIL = 'jon@example.is';
const OTHER_EMAIL = 'sigrun@example.is';
const HEADING = 'Anna invites you to run this list together';

async function renderWithInvite({
  email = USER_EMAIL,
  status = 'pending',
}: Partial<Invite> = {}) {
  const { api, device } = createSignedInFakes({ email: USER_EMAIL });
  const inviter = api.seedUser({ displayName: 'Anna' });
  const list = api.seedList(inviter, { title: 'Our wedding' });
  const invite = api.seedInvite(list.id, email, { status });
  await renderApp(device);
  const openInvite = () => openScreen('AcceptInvite', { token: invite.token });
  return { api, device, list, invite, openInvite };
}

test('shows the list and the inviter', async () => {
  const { openInvite } = await renderWithInvite();
  await openInvite();
  expect(await screen.findByText(HEADING)).toBeVisible();
  expect(screen.getByText('Our wedding')).toBeVisible();
});

test('opens the list after accepting', async () => {
  const { openInvite } = await renderWithInvite();
  await openInvite();
  await pressControl('Accept invitation');
  expect(await screen.findByText('Add a gift')).toBeVisible();
});

test('leaves the invite pending after "Not now"', async () => {
  const { invite, openInvite } = await renderWithInvite();
  await openInvite();
  await pressControl('Not now');
  await waitFor(() => expect(getCurrentRouteName()).toBe('MyLists'));
  expect(invite.status).toBe('pending');
});

test.each([
  ['expired', 'This invitation has expired'],
  ['revoked', 'This invitation was withdrawn'],
  ['accepted', "You've already accepted"],
] as const)('explains an invite with status %s', async (status, expected) => {
  const { openInvite } = await renderWithInvite({ status });
  await openInvite();
  expect(await screen.findByText(expected)).toBeVisible();
});

test('explains an invite that is revoked while it is shown', async () => {
  const { invite, openInvite } = await renderWithInvite();
  await openInvite();
  await screen.findByText(HEADING);
  invite.status = 'revoked';
  await pressControl('Accept invitation');
  expect(await screen.findByText(/was withdrawn/)).toBeVisible();
});

test('explains an unknown token', async () => {
  await renderWithInvite();
  await openScreen('AcceptInvite', { token: 'unknown' });
  expect(await screen.findByText(/can't find this invitation/)).toBeVisible();
});

test('leads from a rejected invite to My Lists', async () => {
  const { openInvite } = await renderWithInvite({ status: 'expired' });
  await openInvite();
  await pressControl('Go to my lists');
  await waitFor(() => expect(getCurrentRouteName()).toBe('MyLists'));
});

test('accepts on retry once a full list has room', async () => {
  const { api, openInvite } = await renderWithInvite();
  await openInvite();
  api.failNext('acceptInvite', { status: 409, code: 'member_limit' });
  await pressControl('Accept invitation');
  await screen.findByText('This list is full');
  await pressControl('Try again');
  await waitFor(() => expect(getCurrentRouteName()).toBe('ListEditor'));
});

test('names the signed-in account when the invite is for another', async () => {
  const { openInvite } = await renderWithInvite({ email: OTHER_EMAIL });
  await openInvite();
  expect(await screen.findByText(/signed in as jon@example.is/)).toBeVisible();
});

test('reopens the invite after switching to the invited account', async () => {
  const { api, openInvite } = await renderWithInvite({ email: OTHER_EMAIL });
  await openInvite();
  await pressControl('Switch account');
  await fillField('Email address', OTHER_EMAIL);
  await pressControl('Send me a code');
  await screen.findByText('Check your email');
  await fillField('Code', api.getSignInCode(OTHER_EMAIL));
  expect(await screen.findByText(HEADING)).toBeVisible();
});

test('shows the invite when the connection returns', async () => {
  const { device, openInvite } = await renderWithInvite();
  await act(async () => device.setConnected(false));
  await openInvite();
  await screen.findByText("You're offline");
  await act(async () => device.setConnected(true));
  expect(await screen.findByText(HEADING)).toBeVisible();
});

test('says that accepting needs a connection', async () => {
  const { device, openInvite } = await renderWithInvite();
  await openInvite();
  await screen.findByText(HEADING);
  await act(async () => device.setConnected(false));
  await pressControl('Accept invitation');
  expect(await screen.findByText(/This needs a connection/)).toBeVisible();
});
