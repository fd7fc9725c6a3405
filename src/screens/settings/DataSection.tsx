import { useTranslation } from 'react-i18next';
import { useExportMeMutation } from '../../api/accountApi';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useSheet } from '../../components/SheetProvider';
import { showToast } from '../../components/system/ToastHost';
import { useDevice } from '../../device/DeviceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServerUrl } from '../../hooks/useServerUrl';
import { openUrl } from '../../utils/openUrl';
import { DeleteAccountConfirmation } from './DeleteAccountConfirmation';

export function DataSection() {
  const { t } = useTranslation();
  const { systemShare } = useDevice();
  const sheet = useSheet();
  const serverUrl = useServerUrl();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const [exportMe] = useExportMeMutation();

  async function shareExport() {
    const content = JSON.stringify(await exportMe().unwrap(), null, 2);
    await systemShare.shareJsonFile({ name: 'wishbow-export.json', content });
  }
  // A toast, because the space below the row is often outside the screen.
  const dataExport = useAsyncAction(() =>
    shareExport().catch(error => showToast('error', getErrorMessage(error))),
  );

  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <Row
          icon="shield-check-outline"
          title={t('settings.privacy')}
          subtitle={t('settings.privacyExplanation')}
          trailingIcon="open-in-new"
          onPress={() => openUrl(`${serverUrl}/privacy`)}
        />
        <Row
          icon="information-outline"
          title={t('settings.imprint')}
          trailingIcon="open-in-new"
          onPress={() => openUrl(`${serverUrl}/imprint`)}
        />
        <Row
          icon="tray-arrow-down"
          title={t('settings.export')}
          isDisabled={isOffline}
          isPending={dataExport.isPending}
          onPress={dataExport.run}
        />
        <Row
          icon="trash-can-outline"
          tone="danger"
          title={t('settings.deletion.action')}
          isDisabled={isOffline}
          onPress={() => sheet.open(<DeleteAccountConfirmation />)}
        />
      </RowGroup>
    </Section>
  );
}
