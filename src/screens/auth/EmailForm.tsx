import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestSignInCodeMutation } from '../../api/authApi';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { isChallengeActive } from '../../features/sessionSlice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppSelector } from '../../store/hooks';

export function EmailForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const challenge = useAppSelector(state => state.session.challenge);
  const [text, setText] = useState(challenge?.email ?? '');
  const [requestSignInCode] = useRequestSignInCodeMutation();

  const submission = useAsyncAction(async () => {
    const email = text.trim();
    const hasActiveCode =
      isChallengeActive(challenge) && challenge?.email.toLowerCase() === email.toLowerCase();
    if (!hasActiveCode) {
      await requestSignInCode({ email, language }).unwrap();
    }
    navigation.navigate('SignInCode');
  });

  return (
    <>
      <TextField
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        value={text}
        onChangeText={setText}
        error={submission.error ? getErrorMessage(submission.error) : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submission.run()}
      />
      <Button
        label={t('signIn.sendCode')}
        isDisabled={isOffline}
        isPending={submission.isPending}
        onPress={submission.run}
      />
    </>
  );
}
