import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ignoreNotFound } from '../../api/errors';
import { useRemoveMemberMutation } from '../../api/sharingApi';
import type { Host, ListDetail } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Confirmation } from '../../components/Confirmation';
import { Row } from '../../components/Row';
import { useSheet } from '../../components/SheetProvider';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppSelector } from '../../store/hooks';
import { LeaveListConfirmation } from '../lists/ListConfirmations';

interface HostRowProps {
  list: ListDetail;
  host: Host;
}

function RemoveCohostConfirmation({ list, host }: HostRowProps) {
  const { t } = useTranslation();
  const [removeMember] = useRemoveMemberMutation();
  const name = host.displayName;
  return (
    <Confirmation
      icon="account-remove-outline"
      title={t('cohosts.removeTitle', { name })}
      message={t('cohosts.removeMessage', { name })}
      confirmLabel={t('cohosts.remove')}
      onConfirm={() =>
        removeMember({ listId: list.id, userId: host.userId }).unwrap().catch(ignoreNotFound)
      }
    />
  );
}

export function HostRow({ list, host }: HostRowProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const isMe = useAppSelector(state => state.session.user?.id === host.userId);
  const name = host.displayName;
  const actionLabel = t(isMe ? 'list.leave.confirm' : 'cohosts.remove');
  const confirmation = isMe ? (
    <LeaveListConfirmation list={list} />
  ) : (
    <RemoveCohostConfirmation list={list} host={host} />
  );

  return (
    <Row
      leading={<Avatar name={name} />}
      title={isMe ? t('cohosts.you', { name }) : name}
      trailing={
        host.role === 'owner' ? (
          <View style={styles.badge}>
            <Badge label={t('roles.owner')} />
          </View>
        ) : (
          <Button
            variant="link"
            isSmall
            label={actionLabel}
            accessibilityLabel={isMe ? t('list.leave.action') : `${actionLabel}: ${name}`}
            isDisabled={isOffline}
            onPress={() => sheet.open(confirmation)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: { marginRight: 6 },
});
