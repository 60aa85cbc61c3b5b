import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useCallback, useRef, useState } from 'react';
import { performCheckoutTask, type CheckoutOutcome, type CheckoutTask } from './checkout';
import { entitlementAtom } from './entitlement';
import { canAuthenticateAtom } from './session';

export interface Checkout {
  runningTask: CheckoutTask | null;
  outcome: CheckoutOutcome | null;
  /** Sends an `unconfirmed` purchase again, without a new payment. */
  retryTask: CheckoutTask;
  /** Asks the user to sign in first when needed, and then continues. */
  startTask(task: CheckoutTask): void;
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
      setResult({ task, outcome: await performCheckoutTask(store, task) });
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
    retryTask: result?.task.kind === 'restore' ? result.task : { kind: 'confirm' },
    startTask,
  };
}
