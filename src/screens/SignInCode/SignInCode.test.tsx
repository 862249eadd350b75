import { screen, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '../../testing/fakeApi';
import { createFakeDevice } from '../../testing/fakeDevice';
import { fillField, pressControl, renderApp } from '../../testing/renderApp';

const EMAIL = 'anna@example.is';

async function renderCodeEntry() {
  const api = createFakeApi();
  await renderApp(createFakeDevice(api));
  await fillField('Email address', EMAIL);
  await pressControl('Send me a code');
  await screen.findByText('Check your email');
  const code = api.getSignInCode(EMAIL)!;
  const wrongCode = code === '111111' ? '222222' : '111111';
  return { api, code, wrongCode };
}

afterEach(() => jest.restoreAllMocks());

test('signs in when a code with a space is pasted', async () => {
  const { code } = await renderCodeEntry();
  await fillField('Code', `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(await screen.findByText('My lists')).toBeVisible();
});

test('marks the field for one-time-code autofill', async () => {
  await renderCodeEntry();
  expect(screen.getByLabelText('Code')).toHaveProp(
    'autoComplete',
    'one-time-code',
  );
});

test('keeps a wrong code and says that it is wrong', async () => {
  const { wrongCode } = await renderCodeEntry();
  await fillField('Code', wrongCode);
  expect(await screen.findByText(/^That code is wrong/)).toBeVisible();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue(wrongCode);
});

test('replaces a wrong code with one that is pasted after it', async () => {
  const { code, wrongCode } = await renderCodeEntry();
  await fillField('Code', wrongCode);
  await screen.findByText(/^That code is wrong/);
  await fillField('Code', wrongCode + code);
  expect(await screen.findByText('My lists')).toBeVisible();
});

test('replaces an incomplete code with one that is pasted after it', async () => {
  const { code } = await renderCodeEntry();
  await fillField('Code', '12');
  await fillField('Code', `12${code}`);
  expect(await screen.findByText('My lists')).toBeVisible();
});

test('asks for six digits when the code is incomplete', async () => {
  await renderCodeEntry();
  await fillField('Code', '123');
  await pressControl('Sign in');
  expect(screen.getByText('Enter the 6 digits from the email.')).toBeVisible();
});

test('retries the same code after a connection failure', async () => {
  const { api, code } = await renderCodeEntry();
  api.setNetwork('unreachable');
  await fillField('Code', code);
  await screen.findByText(/This needs a connection/);
  api.setNetwork('online');
  await pressControl('Try again');
  expect(await screen.findByText('My lists')).toBeVisible();
});

test('offers no resend during the cooldown', async () => {
  await renderCodeEntry();
  expect(screen.getByText(/^You can ask for a new code in/)).toBeVisible();
  expect(screen.queryByText('Send a new code')).not.toBeOnTheScreen();
});

test('sends a new code after the cooldown', async () => {
  const { api } = await renderCodeEntry();
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 30_000);
  await pressControl('Send a new code');
  await waitFor(() =>
    expect(
      api.requests.filter(({ operation }) => operation === 'requestSignInCode'),
    ).toHaveLength(2),
  );
});
