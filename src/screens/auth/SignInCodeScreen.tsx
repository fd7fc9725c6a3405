import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormLayout } from '../../components/form/FormLayout';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { SignInChallenge } from '../../features/sessionSlice';
import { signInWithCode } from '../../features/sessionThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { fonts } from '../../theme';
import { PendingLinkBanner } from './PendingLinkBanner';
import { ResendCodeButton } from './ResendCodeButton';
import { StepIntro } from './StepIntro';

const CODE_LENGTH = 6;

/** Takes the code out of pasted text such as "123 456" or a whole line of the e-mail. */
function extractCode(text: string): string {
  const pastedCode = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0] ?? text;
  return pastedCode.replace(/\D/g, '');
}

function CodeForm({ challenge }: { challenge: SignInChallenge }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const verification = useAsyncAction((enteredCode: string) =>
    dispatch(signInWithCode({ challengeId: challenge.id, code: enteredCode })),
  );

  function handleChangeText(text: string) {
    const newCode = extractCode(text);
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
      <TextField
        label={t('signInCode.label')}
        value={code}
        onChangeText={handleChangeText}
        error={verification.error ? getErrorMessage(verification.error) : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={1.2}
        style={styles.code}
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

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: fonts.extraBold,
    fontSize: 28,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
