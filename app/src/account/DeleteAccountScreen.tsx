import { zodResolver } from '@hookform/resolvers/zod';
import { currentPasswordSchema } from '@mining-claims/core/accounts/credentials';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../state/services';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconWell } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useShowToast } from '../ui/Toast';
import { deleteAccount } from './account-actions';
import { AccountNotice } from './AccountNotice';
import { describeAccountError } from './describe-account-error';
import { PasswordField } from './PasswordField';
import { STORE_NAMES } from './purchases';
import { sessionAtom } from './session';

export function DeleteAccountScreen(): ReactNode {
  const store = useStore();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { purchaseGateway } = useServices();
  const session = useAtomValue(sessionAtom);
  const subscription = session?.subscription;
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(currentPasswordSchema),
    defaultValues: { password: '' },
  });

  const submit = handleSubmit(async ({ password }) => {
    try {
      await deleteAccount(store, password);
      showToast({ message: 'Your account was deleted' });
      navigation.goBack();
    } catch (error) {
      setError('password', { message: describeAccountError(error) });
    }
  });

  return (
    <Screen
      title="Delete account"
      footer={
        <Button
          variant="danger"
          label="Delete my account"
          isBusy={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      {session?.isExpired && <AccountNotice />}
      <Card>
        <Row gap="md">
          <IconWell icon={Trash} tone="danger" />
          <Text role="heading" variant="headline" style={{ flex: 1 }}>
            This can’t be undone
          </Text>
        </Row>
        <Text color="textSecondary">
          Your notes, photos, favourites, watches and work records will be removed from our server
          and from every phone that is signed in. Export anything you want to keep first.
        </Text>
      </Card>
      {subscription?.willRenew && (
        <Notice
          title="Your subscription won’t stop"
          message={`Cancel it in ${STORE_NAMES[subscription.store]}, or you will keep being charged.`}
          action={
            subscription.store === purchaseGateway.store
              ? { label: 'Manage', onPress: () => void purchaseGateway.openSubscriptionSettings() }
              : undefined
          }
        />
      )}
      <PasswordField control={control} name="password" label="Your password" />
    </Screen>
  );
}
