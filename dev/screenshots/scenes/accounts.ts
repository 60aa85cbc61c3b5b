import { randomUUID } from 'node:crypto';
import type { Scene, SceneContext } from '../scene';

async function openSettings({ press }: SceneContext): Promise<void> {
  await press('Tools');
  await press('Settings');
}

async function openPaywall({ press }: SceneContext): Promise<void> {
  await press('Tools');
  await press('Targets');
}

/** Restarts the app without a network, `hourCount` hours after the server confirmed Pro. */
async function restartOffline({ page, backend }: SceneContext, hourCount: number): Promise<void> {
  const url = new URL(page.url());
  const now = new Date(backend.clock.getNow().getTime() + hourCount * 3_600_000);
  url.searchParams.set('now', now.toISOString());
  url.searchParams.set('offline', '');
  await page.goto(url.href);
}

export const scenes: Scene[] = [
  {
    name: 'accounts-sign-up',
    province: null,
    async run({ page, press, fill, capture }: SceneContext): Promise<void> {
      await press('Ontario');
      await capture('account-sign-up');
      await fill('Email', 'prospector@example');
      await press('Email me a code');
      await capture('account-sign-up-invalid');
      await fill('Email', `prospector.${randomUUID().slice(0, 4)}@example.com`);
      await fill('Password', 'quartz vein 42');
      await press('Email me a code');
      await page.getByLabel('6-digit code').fill('481');
      await capture('account-code');
    },
  },
  {
    name: 'accounts-sign-in',
    async run(context: SceneContext): Promise<void> {
      const { page, press, fill, capture } = context;
      await openSettings(context);
      await capture('settings-signed-out');
      await press('Sign in');
      await fill('Email', 'prospector@example.com');
      await fill('Password', 'wrong password');
      await press('Email me a code');
      await page.getByText('don’t match').waitFor();
      await capture('account-sign-in-refused');
      await press('Forgot password?');
      await capture('account-password-reset');
    },
  },
  {
    name: 'accounts-paywall',
    user: 'free',
    async run(context: SceneContext): Promise<void> {
      const { page, backend, press, capture } = context;
      await openPaywall(context);
      await page.getByText('Monthly').waitFor();
      await capture('paywall');
      await page.getByText('Privacy policy').scrollIntoViewIfNeeded();
      await capture('paywall-terms');
      await page.route(`${backend.settings.publicUrl}/billing/purchases`, (route) => route.abort());
      await press('Monthly');
      await press('Subscribe');
      await page.getByText('Your purchase is safe').waitFor();
      await capture('paywall-unconfirmed');
    },
  },
  {
    name: 'accounts-paywall-loading',
    async run(context: SceneContext): Promise<void> {
      // A route that is never answered keeps the request pending.
      await context.page.route('**/billing/stores', () => {});
      await openPaywall(context);
      await context.capture('paywall-loading');
    },
  },
  {
    name: 'accounts-paywall-offline',
    async run(context: SceneContext): Promise<void> {
      await context.setOnline(false);
      await openPaywall(context);
      await context.capture('paywall-offline');
    },
  },
  {
    name: 'accounts-settings',
    user: 'free',
    async run(context: SceneContext): Promise<void> {
      const { page, press, capture } = context;
      await openSettings(context);
      await press('Get Pro');
      await press('Subscribe');
      await page.getByText('Manage subscription').waitFor();
      await capture('settings-pro');
      await press('Coordinates');
      await capture('settings-coordinates');
      await press('Close');
      await press('Data sources and licences');
      await capture('settings-data-sources');
      await press('Back');
      await press('Sign out');
      await capture('settings-sign-out');
      await press('Cancel');
      await press('Delete account');
      await capture('account-delete');
    },
  },
  {
    name: 'accounts-offline-entitlement',
    user: 'pro',
    async run(context: SceneContext): Promise<void> {
      await restartOffline(context, 60);
      await openSettings(context);
      await context.capture('settings-last-day');
      await restartOffline(context, 80);
      await openPaywall(context);
      await context.capture('paywall-unverified');
    },
  },
  {
    name: 'accounts-session-expired',
    user: 'free',
    async prepare({ backend, userId }: SceneContext): Promise<void> {
      await backend.database.deleteFrom('users').where('id', '=', userId).execute();
    },
    async run(context: SceneContext): Promise<void> {
      await openSettings(context);
      await context.capture('settings-session-expired');
    },
  },
];
