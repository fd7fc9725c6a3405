import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/DeviceContext';

/** The button props that lead to the system settings after a permission was denied. */
export function useOpenSettingsAction() {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  return { label: t('common.openSettings'), onPress: () => permissions.openSystemSettings() };
}
