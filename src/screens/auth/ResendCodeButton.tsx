import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestSignInCodeMutation } from '../../api/authApi';
import { Button } from '../../components/Button';
import { RequestError } from '../../components/Hint';
import type { SignInChallenge } from '../../features/sessionSlice';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLanguage } from '../../i18n/useLanguage';

// The server's minimum interval between two codes.
const RESEND_INTERVAL_MS = 60_000;

export function ResendCodeButton({ challenge }: { challenge: SignInChallenge }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const [requestSignInCode, request] = useRequestSignInCodeMutation();
  const [now, setNow] = useState(Date.now);
  const seconds = Math.ceil((challenge.requestedAt + RESEND_INTERVAL_MS - now) / 1000);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <Button
        variant="link"
        label={seconds > 0 ? t('signInCode.resendIn', { seconds }) : t('signInCode.resend')}
        isDisabled={seconds > 0 || isOffline}
        isPending={request.isLoading}
        onPress={() => requestSignInCode({ email: challenge.email, language })}
      />
      <RequestError error={request.error} />
    </>
  );
}
