import { screen } from '@testing-library/react-native';
import { fill, press } from './app-harness';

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
