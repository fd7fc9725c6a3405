import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import { Button } from '../../components/Button';
import { GoHomeButton } from '../../components/GoHomeButton';
import { StatusView } from '../../components/StatusView';

type InvalidLinkCode = 'link_invalid' | 'invite_expired' | 'invite_used';

/** Returns why a token was refused, or undefined for any other error. */
export function getInvalidLinkCode(error: unknown): InvalidLinkCode | undefined {
  const code = getErrorCode(error);
  if (code === 'invite_expired' || code === 'invite_used') {
    return code;
  }
  return ['link_invalid', 'not_found', 'forbidden'].includes(code) ? 'link_invalid' : undefined;
}

export function InvalidLinkView({ code }: { code: InvalidLinkCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusView
      icon={code === 'invite_expired' ? 'timer-sand-complete' : 'link-variant-off'}
      tone="warning"
      title={t(`errors.${code}`)}
      message={t(code === 'link_invalid' ? 'join.askForNewLink' : 'invite.askForNewInvite')}
    >
      <GoHomeButton />
      <Button
        variant="secondary"
        icon="qrcode-scan"
        label={t('join.scanAnother')}
        onPress={() => navigation.dispatch(StackActions.replace('Scan'))}
      />
    </StatusView>
  );
}
