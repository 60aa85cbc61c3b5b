import { screen } from '@testing-library/react-native';
import { createPhone, launchApp, press, startBackend } from '../support/app-harness';

test('lists the tools in the Tools tab', async () => {
  await launchApp(await createPhone(await startBackend()));

  await press('Tools');

  expect(screen.getByText('Staking calculator')).toBeOnTheScreen();
});
