import type { PlanId } from '@mining-claims/core/billing/subscription';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useCallback, useRef, useState } from 'react';
import type { AppStore } from '../state/services';
import { refreshAccount } from './account-actions';
import { entitlementAtom } from './entitlement';
import {
  purchasePlan,
  restorePurchases,
  submitUnfinishedPurchases,
  type PurchaseOutcome,
} from './purchases';
import { canAuthenticateAtom } from './session';

export type CheckoutTask = { kind: 'purchase'; planId: PlanId } | { kind: 'restore' | 'confirm' };

/** `server-failed` is a failure before the store was asked for a payment. */
export type CheckoutOutcome = PurchaseOutcome | 'server-failed';

export interface Checkout {
  runningTask: CheckoutTask | null;
  outcome: CheckoutOutcome | null;
  /** Sends an `unconfirmed` purchase again, without a new payment. */
  retryTask: CheckoutTask;
  /** Asks the user to sign in first when needed, and then continues. */
  startTask(task: CheckoutTask): void;
}

async function performTask(store: AppStore, task: CheckoutTask): Promise<CheckoutOutcome> {
  if (task.kind !== 'purchase')
    return (task.kind === 'restore' ? restorePurchases : submitUnfinishedPurchases)(store);
  // Nobody is charged who already has Pro or has paid for it, or whose purchase could not be delivered now.
  try {
    await refreshAccount(store);
  } catch {
    return 'server-failed';
  }
  if ((await submitUnfinishedPurchases(store)) === 'unconfirmed') return 'unconfirmed';
  return store.get(entitlementAtom) === 'pro' ? 'active' : purchasePlan(store, task.planId);
}

export function useCheckout(): Checkout {
  const store = useStore();
  const navigation = useNavigation();
  const [runningTask, setRunningTask] = useState<CheckoutTask | null>(null);
  const [result, setResult] = useState<{ task: CheckoutTask; outcome: CheckoutOutcome }>();
  const taskAfterSignIn = useRef<CheckoutTask | null>(null);

  const runTask = useCallback(
    async (task: CheckoutTask) => {
      setRunningTask(task);
      setResult({ task, outcome: await performTask(store, task) });
      setRunningTask(null);
    },
    [store],
  );

  useFocusEffect(
    useCallback(() => {
      const task = taskAfterSignIn.current;
      taskAfterSignIn.current = null;
      if (task && store.get(canAuthenticateAtom) && store.get(entitlementAtom) !== 'pro')
        void runTask(task);
    }, [store, runTask]),
  );

  function startTask(task: CheckoutTask): void {
    if (store.get(canAuthenticateAtom)) {
      void runTask(task);
      return;
    }
    taskAfterSignIn.current = task;
    navigation.navigate('SignIn', { isNewAccountExpected: task.kind === 'purchase' });
  }

  return {
    runningTask,
    outcome: result?.outcome ?? null,
    retryTask: { kind: result?.task.kind === 'restore' ? 'restore' : 'confirm' },
    startTask,
  };
}
