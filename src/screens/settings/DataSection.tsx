import { useTranslation } from 'react-i18next';
import { useExportMeMutation } from '../../api/accountApi';
import { RowGroup } from '../../components/Card';
import { RequestError } from '../../components/Hint';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useSheet } from '../../components/SheetProvider';
import { useDevice } from '../../device/DeviceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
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
  const [exportMe] = useExportMeMutation();

  const dataExport = useAsyncAction(async () => {
    const content = JSON.stringify(await exportMe().unwrap(), null, 2);
    await systemShare.shareJsonFile({ name: 'wishbow-export.json', content });
  });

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
      <RequestError error={dataExport.error} />
    </Section>
  );
}
