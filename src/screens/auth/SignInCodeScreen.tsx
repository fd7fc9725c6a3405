import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormLayout } from '../../components/form/FormLayout';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { SignInChallenge } from '../../features/sessionSlice';
import { signInWithCode } from '../../features/sessionThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { CODE_LENGTH, CodeField } from './CodeField';
import { PendingLinkBanner } from './PendingLinkBanner';
import { ResendCodeButton } from './ResendCodeButton';
import { StepIntro } from './StepIntro';

function CodeForm({ challenge }: { challenge: SignInChallenge }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const verification = useAsyncAction((enteredCode: string) =>
    dispatch(signInWithCode({ challengeId: challenge.id, code: enteredCode })),
  );

  function handleChange(newCode: string) {
    setCode(newCode);
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      verification.run(newCode);
    }
  }

  return (
    <FormLayout
      submitLabel={t('signInCode.submit')}
      isSubmitDisabled={code.length !== CODE_LENGTH}
      isPending={verification.isPending}
      onSubmit={() => verification.run(code)}
    >
      <StepIntro
        icon="email-outline"
        title={t('signInCode.title')}
        message={t('signInCode.message', { email: challenge.email })}
      />
      <PendingLinkBanner />
      <CodeField
        code={code}
        error={verification.error ? getErrorMessage(verification.error) : undefined}
        onChange={handleChange}
      />
      <ResendCodeButton challenge={challenge} />
    </FormLayout>
  );
}

export function SignInCodeScreen() {
  const challenge = useAppSelector(state => state.session.challenge);
  return (
    <Screen header={<Header />}>
      {challenge && <CodeForm key={challenge.id} challenge={challenge} />}
    </Screen>
  );
}
