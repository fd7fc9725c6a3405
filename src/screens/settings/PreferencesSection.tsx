import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '../../api/accountApi';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { RequestError } from '../../components/Hint';
import { OptionList } from '../../components/OptionList';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useSheet } from '../../components/SheetProvider';
import { SwitchRow } from '../../components/SwitchRow';
import { requestNotificationPermission } from '../../features/notificationThunks';
import { languageSelected, type LanguagePreference } from '../../features/devicePreferencesSlice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOpenSettingsAction } from '../../hooks/useOpenSettingsAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const LANGUAGE_PREFERENCES: LanguagePreference[] = ['system', 'en', 'de'];

function NotificationPermissionBanner() {
  const { t } = useTranslation();
  const openSettingsAction = useOpenSettingsAction();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(state => state.deviceStatus.notificationPermission);
  if (permission === 'granted' || permission === null) {
    return null;
  }
  const action =
    permission === 'denied'
      ? openSettingsAction
      : {
          label: t('settings.allowNotifications'),
          onPress: () => dispatch(requestNotificationPermission()),
        };
  return (
    <Banner icon="bell-off-outline" message={t('settings.notificationsOff')} action={action} />
  );
}

export function PreferencesSection({ remindersEnabled }: { remindersEnabled: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const language = useAppSelector(state => state.preferences.language);
  const [updateMe] = useUpdateMeMutation();

  const reminderChange = useAsyncAction(async (isEnabled: boolean) => {
    await updateMe({ remindersEnabled: isEnabled }).unwrap();
    if (isEnabled) {
      await dispatch(requestNotificationPermission());
    }
  });

  function openLanguageOptions() {
    const options = LANGUAGE_PREFERENCES.map(value => ({
      value,
      label: t(`settings.languages.${value}`),
    }));
    sheet.open(
      <OptionList
        title={t('settings.language')}
        options={options}
        value={language}
        onChange={value => dispatch(languageSelected(value))}
      />,
    );
  }

  return (
    <Section title={t('settings.preferences')}>
      <RowGroup>
        <SwitchRow
          icon="bell-outline"
          title={t('settings.reminders')}
          subtitle={t('settings.remindersExplanation')}
          value={remindersEnabled}
          isDisabled={isOffline}
          isPending={reminderChange.isPending}
          onChange={reminderChange.run}
        />
        <Row
          icon="translate"
          title={t('settings.language')}
          subtitle={t(`settings.languages.${language}`)}
          onPress={openLanguageOptions}
        />
      </RowGroup>
      <RequestError error={reminderChange.error} />
      {remindersEnabled && <NotificationPermissionBanner />}
    </Section>
  );
}
