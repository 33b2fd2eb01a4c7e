import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { MemoryServer } from '../../../dev/memoryServer/MemoryServer';
import { MemoryDeepLinks } from '../../../dev/shared/MemoryDeepLinks';
import {
  createSyncContext,
  createTestDevice,
  EMAIL,
} from '../../support/createSyncContext';
import { pressButton } from '../../support/buttons';
import { launchApp } from '../../support/renderApp';

async function createNewDevice() {
  const server = new MemoryServer();
  const phone = await createTestDevice(server);
  const getMail = () => server.signInStore.getLatestMail();
  const openUrl = (url: string) =>
    act(async () => phone.platform.deepLinks.openUrl(url));
  return { server, phone, getMail, openUrl };
}

async function launchAtEmailForm() {
  const context = await createNewDevice();
  await launchApp(context.phone);
  return context;
}

async function launchAtCodeForm() {
  const context = await createNewDevice();
  await context.phone.accountService.requestCode(EMAIL);
  await context.phone.restartApp();
  await launchApp(context.phone);
  return context;
}

async function submitEmail(email: string) {
  await userEvent.paste(screen.getByLabelText('E-mail'), email);
  await pressButton('Send code');
}

async function pasteCode(text: string) {
  await userEvent.paste(await screen.findByLabelText('6-digit code'), text);
}

function createWrongCode(code: string) {
  return `${code.slice(0, 5)}${(Number(code[5]) + 1) % 10}`;
}

function findUniversesHeading() {
  return screen.findByRole('heading', { name: 'Universes' });
}

describe('the e-mail form', () => {
  test('opens Universes without an account', async () => {
    await launchAtEmailForm();

    await pressButton('Continue without an account');

    expect(await findUniversesHeading()).toBeVisible();
  });

  test('asks for the code that it sent', async () => {
    await launchAtEmailForm();

    await submitEmail(' mika@example.com ');

    expect(
      await screen.findByText(/code we sent to mika@example.com$/),
    ).toBeVisible();
  });

  test('refuses an incomplete address without a request', async () => {
    const { phone } = await launchAtEmailForm();

    await submitEmail('mika@example');

    expect(await screen.findByText(/^Enter an e-mail address/)).toBeVisible();
    expect(phone.httpAdapter).not.toHaveBeenCalled();
  });

  test.each([
    [{ refusalStatus: 429 }, /^Too many attempts/],
    [{ refusalStatus: 503 }, /Try again in a moment/],
    [{ isOffline: true }, /^Can’t reach the server/],
    [{ delayMs: 20_000 }, /^The server took too long/],
  ])('explains the failure with %j', async (switches, expectedMessage) => {
    const { server } = await launchAtEmailForm();
    server.setSwitches(switches);

    await submitEmail(EMAIL);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });
});

describe('the code form', () => {
  test('submits as soon as it has six digits', async () => {
    const { getMail } = await launchAtCodeForm();

    fireEvent.changeText(screen.getByLabelText('6-digit code'), getMail().code);

    expect(await findUniversesHeading()).toBeVisible();
  });

  test('clears a wrong code', async () => {
    const { getMail } = await launchAtCodeForm();

    await pasteCode(createWrongCode(getMail().code));

    expect(await screen.findByText(/^That code isn’t right/)).toBeVisible();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('explains a request that expired after five wrong codes', async () => {
    const { phone, getMail } = await launchAtCodeForm();
    const wrongCodes = Array(5).fill(createWrongCode(getMail().code));
    await Promise.allSettled(
      wrongCodes.map(code => phone.accountService.verifyCode(code)),
    );

    await pasteCode(getMail().code);

    expect(await screen.findByText(/^That e-mail has expired/)).toBeVisible();
  });

  test('retries the same code after a network failure', async () => {
    const { server, getMail } = await launchAtCodeForm();
    server.setSwitches({ isOffline: true });
    await pasteCode(getMail().code);
    await screen.findByText(/^Can’t reach the server/);
    server.setSwitches({ isOffline: false });

    await pressButton('Retry');

    expect(await findUniversesHeading()).toBeVisible();
  });

  test('counts down until a code can be resent', async () => {
    const { phone } = await launchAtCodeForm();

    phone.clock.advanceTime(3000);

    expect(await screen.findByText('Resend code in 0:42')).toBeVisible();
  });

  test('sends another e-mail after the countdown', async () => {
    const { phone, getMail } = await launchAtCodeForm();
    const firstMail = getMail();
    phone.clock.advanceTime(45_000);

    await pressButton('Resend code');

    await screen.findByText('Resend code in 0:45');
    expect(getMail().linkToken).not.toBe(firstMail.linkToken);
  });
});

describe('the link', () => {
  test('signs in while the app runs', async () => {
    const { getMail, openUrl } = await launchAtCodeForm();

    await openUrl(getMail().link);

    expect(await findUniversesHeading()).toBeVisible();
  });

  test('signs in when it launches the app', async () => {
    const { phone, getMail } = await createNewDevice();
    await phone.accountService.requestCode(EMAIL);
    await phone.restartApp();
    phone.platform.deepLinks = new MemoryDeepLinks(getMail().link);

    await launchApp(phone);

    expect(await findUniversesHeading()).toBeVisible();
  });

  test('explains itself on a phone that did not request it', async () => {
    const { openUrl } = await launchAtEmailForm();

    await openUrl('asterism://sign-in?token=abc');

    expect(
      await screen.findByText(/^Open the link on the device that asked/),
    ).toBeVisible();
  });

  test('leads to the e-mail form when its token is wrong', async () => {
    const { openUrl } = await launchAtCodeForm();
    await openUrl('asterism://sign-in?token=abc');

    await pressButton('Get a new code');

    expect(await screen.findByText('Sign in to sync')).toBeVisible();
  });

  test('explains itself on a phone that is signed in', async () => {
    const { phone, openUrl } = await createNewDevice();
    await phone.signIn();
    await launchApp(phone);

    await openUrl('asterism://sign-in?token=abc');

    expect(await screen.findByText('You’re already signed in')).toBeVisible();
  });

  test('shows a message when it is malformed', async () => {
    const { openUrl } = await launchAtEmailForm();

    await openUrl('asterism://sign-in?token=%');

    expect(
      await screen.findByText('Asterism can’t open that link.'),
    ).toBeOnTheScreen();
  });
});

test('cancelling a switch to a different account keeps the data', async () => {
  const { server, phone, note } = await createSyncContext();
  await phone.accountService.signOut();
  await phone.renameObject(note.id, 'Unsynced');
  await phone.accountService.requestCode('noor@example.com');
  await launchApp(phone);
  await pasteCode(server.signInStore.getLatestMail().code);
  await screen.findByText('1 change hasn’t synced');

  await pressButton('Cancel');

  await screen.findByText('Sign in to sync');
  expect(await phone.findTitle(note.id)).toBe('Unsynced');
});
