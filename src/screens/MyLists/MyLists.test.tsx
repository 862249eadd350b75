import { act, render, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import App from '../../App';
import { toDateString } from '../../libs/utils/date.utils';
import {
  createSignedInFakes,
  getCurrentRouteName,
  pressControl,
  renderApp,
} from '../../testing/renderApp';

function getDateInDays(dayCount: number) {
  const date = new Date();
  date.setDate(date.getDate() + dayCount);
  return toDateString(date);
}

test('opens the list form from the empty state', async () => {
  await renderApp(createSignedInFakes().device);
  await pressControl('Create your first list');
  expect(screen.getByRole('button', { name: 'Create list' })).toBeVisible();
});

test('shows a skeleton instead of the empty state while loading', async () => {
  const { api, device } = createSignedInFakes();
  const releaseResponse = api.delayNextResponse('getLists');
  render(<App services={device.services} />);
  await screen.findByRole('progressbar', { name: 'Loading' });
  expect(screen.queryByText('Create your first list')).not.toBeOnTheScreen();
  await act(async () => releaseResponse());
});

test('loads the lists on retry after a failure', async () => {
  const { api, user, device } = createSignedInFakes();
  api.seedList(user, { title: 'Jólin' });
  api.setNetwork('unreachable');
  await renderApp(device);
  await screen.findByText("You're offline");
  api.setNetwork('online');
  await pressControl('Try again');
  expect(await screen.findByText('Jólin')).toBeVisible();
});

test('shows the reserved and total units', async () => {
  const { api, user, device } = createSignedInFakes();
  const list = api.seedList(user, {
    items: [{ quantity: 1 }, { quantity: 6 }],
  });
  api.reserve(list.items[0].id, 1);
  api.reserve(list.items[1].id, 2);
  await renderApp(device);
  expect(await screen.findByText('3 of 7 reserved')).toBeVisible();
});

test.each([
  [23, 'In 23 days'],
  [1, 'Tomorrow'],
  [0, 'Today'],
  [-1, 'Yesterday'],
  [-5, '5 days ago'],
])('shows the countdown for %i days', async (dayCount, expected) => {
  const { api, user, device } = createSignedInFakes();
  api.seedList(user, { eventDate: getDateInDays(dayCount) });
  await renderApp(device);
  expect(await screen.findByText(expected)).toBeVisible();
});

test('orders upcoming lists before undated and past ones', async () => {
  const { api, user, device } = createSignedInFakes();
  api.seedList(user, { title: 'List 2', eventDate: getDateInDays(90) });
  api.seedList(user, { title: 'List 5', eventDate: getDateInDays(-60) });
  api.seedList(user, { title: 'List 1', eventDate: getDateInDays(0) });
  api.seedList(user, { title: 'List 4', eventDate: getDateInDays(-2) });
  api.seedList(user, { title: 'List 3', eventDate: null });
  await renderApp(device);
  expect(
    screen.getAllByText(/^List \d$/).map(title => title.props.children),
  ).toEqual(['List 1', 'List 2', 'List 3', 'List 4', 'List 5']);
});

test('shows an archived list only when the archive is expanded', async () => {
  const { api, user, device } = createSignedInFakes();
  api.seedList(user, { title: 'Last year', status: 'archived' });
  await renderApp(device);
  expect(screen.queryByText('Last year')).not.toBeOnTheScreen();
  await pressControl('Archived (1)');
  expect(await screen.findByText('Last year')).toBeVisible();
});

test('opens a pending invite', async () => {
  const { api, user, device } = createSignedInFakes();
  const inviter = api.seedUser({ email: 'jon@example.is' });
  const list = api.seedList(inviter, { title: 'Brúðkaup' });
  api.seedInvite(list.id, user.email);
  await renderApp(device);
  await pressControl(/^Invitation to “Brúðkaup”/);
  await waitFor(() => expect(getCurrentRouteName()).toBe('AcceptInvite'));
});

test('shows new reservations after a pull to refresh', async () => {
  const { api, user, device } = createSignedInFakes();
  const list = api.seedList(user, { items: [{ quantity: 4 }] });
  await renderApp(device);
  api.reserve(list.items[0].id, 1);
  await act(async () =>
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
  );
  expect(await screen.findByText('1 of 4 reserved')).toBeVisible();
});
