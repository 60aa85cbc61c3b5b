import { zodResolver } from '@hookform/resolvers/zod';
import {
  CREDENTIALS_SCHEMAS,
  type ChallengePurpose,
  type Credentials,
} from '@mining-claims/core/accounts/credentials';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { Button } from '../ui/Button';
import { Footnote, Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';
import { FormTextField } from '../ui/TextField';
import { requestCode } from './account-actions';
import { describeAccountError } from './describe-account-error';
import { HeroScreen } from './HeroScreen';
import { LegalLinks } from './LegalLinks';
import { PasswordField } from './PasswordField';

export interface CodeRequest {
  purpose: ChallengePurpose;
  credentials: Credentials;
}

interface CredentialsStepProps {
  initialRequest: CodeRequest;
  isOnboarding: boolean;
  onCodeSent(request: CodeRequest, challengeId: string): void;
}

const HEADINGS: Record<ChallengePurpose, { title: string; subtitle: string }> = {
  'sign-in': {
    title: 'Welcome back',
    subtitle: 'Sign in for your notes, alerts and Pro.',
  },
  'sign-up': {
    title: 'Keep your finds safe',
    subtitle: 'A free account backs up your notes.',
  },
  'password-reset': {
    title: 'Reset your password',
    subtitle: 'Choose a new one, then confirm it with a code.',
  },
};

const PURPOSE_OPTIONS = [
  { value: 'sign-up', label: 'Create account' },
  { value: 'sign-in', label: 'Sign in' },
] as const;

export function CredentialsStep({
  initialRequest,
  isOnboarding,
  onCodeSent,
}: CredentialsStepProps): ReactNode {
  const store = useStore();
  const navigation = useNavigation();
  const [purpose, setPurpose] = useState(initialRequest.purpose);
  const { control, handleSubmit, setError, clearErrors, setValue, formState } = useForm({
    resolver: zodResolver(CREDENTIALS_SCHEMAS[purpose]),
    defaultValues: initialRequest.credentials,
  });
  const passwordInput = useRef<TextInput>(null);
  const isReset = purpose === 'password-reset';

  const submit = handleSubmit(async (credentials) => {
    try {
      onCodeSent({ purpose, credentials }, await requestCode(store, purpose, credentials));
    } catch (error) {
      setError('root', { message: describeAccountError(error) });
    }
  });

  function changePurpose(nextPurpose: ChallengePurpose): void {
    if (nextPurpose === 'password-reset') setValue('password', '');
    clearErrors();
    setPurpose(nextPurpose);
  }

  return (
    <HeroScreen
      {...HEADINGS[purpose]}
      onClose={navigation.goBack}
      secondaryAction={
        isOnboarding ? { label: 'Continue without account', onPress: navigation.goBack } : undefined
      }
      footer={
        <>
          {formState.errors.root?.message && (
            <Notice tone="danger" message={formState.errors.root.message} />
          )}
          <Button label="Email me a code" isBusy={formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      {!isReset && (
        <SegmentedControl<ChallengePurpose>
          label="Account"
          options={PURPOSE_OPTIONS}
          value={purpose}
          onChange={changePurpose}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        control={control}
        name="password"
        label={isReset ? 'New password' : 'Password'}
        isNew={purpose !== 'sign-in'}
        onSubmit={submit}
      />
      {purpose === 'sign-up' ? (
        <Column>
          <Footnote>By creating an account you accept these terms.</Footnote>
          <LegalLinks />
        </Column>
      ) : (
        <Button
          variant="plain"
          label={isReset ? 'Back to sign-in' : 'Forgot password?'}
          onPress={() => changePurpose(isReset ? 'sign-in' : 'password-reset')}
        />
      )}
    </HeroScreen>
  );
}
