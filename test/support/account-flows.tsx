import { screen } from '@testing-library/react-native';
import { createPhone, fill, launchApp, loadNodeModule, press, startBackend } from './app-harness';

export const EMAIL = 'prospector@example.com';
export const PASSWORD = 'quartz vein 42';

export function createAccount(backend, options = {}) {
  return loadNodeModule('dev/server/create-user-session.ts').createUserSession(backend, {
    email: EMAIL,
    password: PASSWORD,
    ...options,
  });
}

export async function preparePhone(accountOptions = {}) {
  const backend = await startBackend();
  const phone = await createPhone(backend, { user: await createAccount(backend, accountOptions) });
  return { backend, phone, gateway: phone.services.purchaseGateway };
}

export async function launchSignedOut(phoneOptions = {}) {
  const backend = await startBackend();
  const phone = await createPhone(backend, phoneOptions);
  await launchApp(phone);
  return { backend, phone, gateway: phone.services.purchaseGateway };
}

export async function openSettings() {
  await press('Tools');
  await press(/^Settings/);
}

/** Fills in the open sign-in form and submits it. */
export async function submitCredentials(email, password, passwordLabel = 'Password') {
  await fill('Email', email);
  await fill(passwordLabel, password);
  await press('Email me a code');
}

/** Types the code of the latest mail, and waits until the user is signed in. */
export async function enterMailedCode(backend) {
  await screen.findByLabelText('6-digit code');
  await fill('6-digit code', backend.sentMail.at(-1).text.match(/\d{6}/)[0]);
  await screen.findByText(/^Signed in as/);
}
