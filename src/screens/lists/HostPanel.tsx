import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ListDetail } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { PopOnChange } from '../../components/PopOnChange';
import { Row } from '../../components/Row';
import { useSheet } from '../../components/SheetProvider';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useIsCompact';
import { useIsOffline } from '../../hooks/useIsOffline';
import { spacing } from '../../theme';
import { getNextDay } from '../../utils/dates';
import { describeGivers, getGivers } from '../gifts/givers';
import { ShareSheet } from '../sharing/ShareSheet';
import { RevealConfirmation } from './ListConfirmations';
import { ListMessage } from './ListMessage';

function ActionTile({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  const isOffline = useIsOffline();
  const hasLargeText = useHasLargeText();
  const color = isOffline ? 'textTertiary' : 'textPrimary';
  return (
    <Touchable
      aria-label={label}
      disabled={isOffline}
      onPress={onPress}
      style={isOffline && styles.disabled}
    >
      <Card style={[styles.actionCard, hasLargeText && styles.fullWidthCard]}>
        <Icon name={icon} size={20} color={color} />
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
}

function RevealStatus({ list }: { list: ListDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const { formatDate } = useFormatters();

  if (list.isRevealed) {
    return (
      <Card>
        <Row
          icon="gift-open-outline"
          title={t('givers.open')}
          subtitle={describeGivers(t, getGivers(list.items))}
          onPress={() => navigation.navigate('Givers', { listId: list.id })}
        />
      </Card>
    );
  }
  return (
    <Banner
      icon="eye-off-outline"
      message={
        list.eventDate
          ? t('reveal.hostDated', { date: formatDate(getNextDay(list.eventDate)) })
          : t('reveal.hostUndated')
      }
      action={{
        label: t('reveal.action'),
        isDisabled: isOffline,
        onPress: () => sheet.open(<RevealConfirmation listId={list.id} />),
      }}
    />
  );
}

/** What hosts see above the items. */
export function HostPanel({ list }: { list: ListDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const hasLargeText = useHasLargeText();
  const listId = list.id;
  return (
    <>
      <ButtonRow sizing={hasLargeText ? 'full' : 'equal'}>
        <ActionTile
          icon="qrcode"
          label={t('common.share')}
          onPress={() => sheet.open(<ShareSheet listId={listId} />)}
        />
        <ActionTile
          icon="account-multiple-outline"
          label={t('cohosts.title')}
          onPress={() => navigation.navigate('Cohosts', { listId })}
        />
        <ActionTile
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('EditList', { listId })}
        />
      </ButtonRow>
      {list.message ? <ListMessage message={list.message} /> : null}
      <PopOnChange value={list.isRevealed}>
        <RevealStatus list={list} />
      </PopOnChange>
    </>
  );
}

const styles = StyleSheet.create({
  actionCard: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  fullWidthCard: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: 14 },
  disabled: { opacity: 0.6 },
});
