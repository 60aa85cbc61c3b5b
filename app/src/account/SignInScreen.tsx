import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useShowToast } from '../ui/Toast';
import { CodeStep } from './CodeStep';
import { CredentialsStep, type CodeRequest } from './CredentialsStep';
import { useUser } from './session';

export type SignInParams = { isOnboarding?: boolean; isNewAccountExpected?: boolean } | undefined;

/** Sign-in, sign-up and password reset. Goes back once the user is signed in. */
export function SignInScreen({
  route: { params },
}: {
  route: { params: SignInParams };
}): ReactNode {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const expiredUser = useUser();
  const { isOnboarding = false, isNewAccountExpected = isOnboarding } = params ?? {};
  const [request, setRequest] = useState<CodeRequest>({
    purpose: isNewAccountExpected && !expiredUser ? 'sign-up' : 'sign-in',
    credentials: { email: expiredUser?.email ?? '', password: '' },
  });
  const [challengeId, setChallengeId] = useState<string | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);

  // Going back from the code returns to the form, with what was typed.
  usePreventRemove(challengeId !== null && !isConfirmed, () => setChallengeId(null));

  useEffect(() => {
    if (!isConfirmed) return;
    showToast({ message: `Signed in as ${request.credentials.email}` });
    navigation.goBack();
  }, [isConfirmed, navigation, request, showToast]);

  if (challengeId !== null) {
    return (
      <CodeStep
        request={request}
        initialChallengeId={challengeId}
        onConfirmed={() => setIsConfirmed(true)}
      />
    );
  }
  return (
    <CredentialsStep
      initialRequest={request}
      isOnboarding={isOnboarding}
      onCodeSent={(sentRequest, sentChallengeId) => {
        setRequest(sentRequest);
        setChallengeId(sentChallengeId);
      }}
    />
  );
}
