import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import { useRevokeInviteMutation } from '../../api/sharingApi';
import type { Invite } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RequestError } from '../../components/Hint';
import { useSheet } from '../../components/SheetProvider';
import { SheetTitle } from '../../components/SheetTitle';
import { useIsOffline } from '../../hooks/useIsOffline';
import { CopyLinkButton } from './CopyLinkButton';
import { ShareTextButton } from './ShareTextButton';

export function InviteSheet({ invite, listName }: { invite: Invite; listName: string }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const [revokeInvite, revocation] = useRevokeInviteMutation();

  async function handleRevoke() {
    const { error } = await revokeInvite(invite.token);
    if (!error || getErrorCode(error) === 'link_invalid') {
      sheet.close();
    }
  }

  return (
    <>
      <SheetTitle title={t('cohosts.inviteLink')} />
      <AppText color="textSecondary" align="center">
        {t('cohosts.inviteExplanation')}
      </AppText>
      <CopyLinkButton url={invite.url} />
      <ShareTextButton text={t('cohosts.inviteText', { name: listName, url: invite.url })} />
      <RequestError error={revocation.error} />
      <Button
        variant="plain"
        isSmall
        label={t('cohosts.revoke')}
        isDisabled={isOffline}
        isPending={revocation.isLoading}
        onPress={handleRevoke}
      />
    </>
  );
}
