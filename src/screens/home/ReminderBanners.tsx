import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { reminderDismissed } from '../../features/cache/cacheSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Shows due reminders on a device that may not show notifications. */
export function ReminderBanners() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(state => state.deviceStatus.notificationPermission);
  const reminders = useAppSelector(state => state.cache.reminders);
  const dismissedIds = useAppSelector(state => state.cache.dismissedReminderIds);

  if (permission === 'granted' || permission === null) {
    return null;
  }
  return reminders
    .filter(reminder => reminder.isDue && !dismissedIds.includes(reminder.id))
    .map(({ id, listId, title, body }) => (
      <Banner
        key={id}
        icon="bell-ring-outline"
        tone="accent"
        title={title}
        message={body}
        onPress={() => navigation.navigate('ListDetail', { listId })}
        trailing={
          <IconButton
            icon="close"
            iconSize={20}
            color="onAccentTint"
            label={t('common.dismiss')}
            onPress={() => dispatch(reminderDismissed(id))}
          />
        }
      />
    ));
}
