import { useAtomValue } from 'jotai';
import type { ComponentProps, ReactNode } from 'react';
import type { Plan } from '../platform/purchase-gateway';
import { Button } from '../ui/Button';
import { Footnote, Notice } from '../ui/Notice';
import type { CheckoutOutcome } from './checkout';
import { PLAN_LABELS } from './PlanPicker';
import { canAuthenticateAtom } from './session';
import type { Checkout } from './use-checkout';

const OUTCOME_NOTICES: Record<CheckoutOutcome, ComponentProps<typeof Notice> | null> = {
  active: null,
  cancelled: null,
  pending: {
    tone: 'info',
    title: 'Payment pending',
    message: 'Pro starts as soon as the store approves it.',
  },
  inactive: {
    tone: 'info',
    title: 'No active subscription',
    message: 'This phone’s store account has none, or it has ended.',
  },
  'other-account': {
    title: 'That subscription belongs to another account',
    message: 'Sign in with the email that you used when you subscribed.',
  },
  unconfirmed: {
    title: 'Your purchase is safe',
    message: 'We couldn’t confirm it with our server yet. You won’t be charged again.',
  },
  'store-failed': {
    tone: 'danger',
    title: 'The store couldn’t finish that',
    message: 'Try again. If you already subscribed, choose Restore purchases.',
  },
  'server-failed': {
    title: 'Can’t reach your account',
    message: 'You weren’t charged. Check your signal and try again.',
  },
};

interface CheckoutFooterProps {
  /** Undefined while the plans are not available. */
  plan: Plan | undefined;
  checkout: Checkout;
}

export function CheckoutFooter({ plan, checkout }: CheckoutFooterProps): ReactNode {
  const { outcome, runningTask, retryTask, startTask } = checkout;
  const canAuthenticate = useAtomValue(canAuthenticateAtom);
  const notice = outcome && OUTCOME_NOTICES[outcome];
  const isBusy = runningTask !== null;

  if (notice && outcome === 'unconfirmed') {
    return (
      <>
        <Notice {...notice} />
        <Button label="Retry" isBusy={isBusy} onPress={() => startTask(retryTask)} />
      </>
    );
  }
  return (
    <>
      {notice && !isBusy && <Notice {...notice} />}
      <Button
        label="Subscribe"
        isBusy={runningTask?.kind === 'purchase'}
        isDisabled={!plan || isBusy}
        onPress={() => plan && startTask({ kind: 'purchase', planId: plan.id })}
      />
      {plan && (
        <Footnote>
          {plan.displayPrice} {PLAN_LABELS[plan.id].period}, renewing until you cancel.
          {!canAuthenticate && ' You’ll sign in first.'}
        </Footnote>
      )}
    </>
  );
}
