import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DisplayNameField } from '../../components/form/DisplayNameField';
import { Hint, RequestError } from '../../components/Hint';
import { useSheet } from '../../components/SheetProvider';
import { SheetTitle } from '../../components/SheetTitle';
import { useDisplayNameForm } from '../../hooks/useDisplayNameForm';
import { useIsOffline } from '../../hooks/useIsOffline';

export function DisplayNameSheet() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const form = useDisplayNameForm(sheet.close);
  return (
    <>
      <SheetTitle title={t('displayName.change')} />
      <DisplayNameField control={form.control} onSubmit={form.submit} />
      <Hint icon="account-outline" text={t('displayName.message')} />
      <RequestError error={form.error} />
      <Button
        label={t('common.save')}
        isDisabled={isOffline}
        isPending={form.isPending}
        onPress={form.submit}
      />
    </>
  );
}
