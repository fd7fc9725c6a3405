import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DisplayNameField } from '../../components/form/DisplayNameField';
import { FormLayout } from '../../components/form/FormLayout';
import { Screen } from '../../components/Screen';
import { useDisplayNameForm } from '../../hooks/useDisplayNameForm';
import { size } from '../../theme';
import { StepIntro } from './StepIntro';

export function DisplayNameScreen() {
  const { t } = useTranslation();
  const form = useDisplayNameForm();
  return (
    <Screen header={<View style={styles.headerSpacer} />}>
      <FormLayout
        submitLabel={t('common.continue')}
        isPending={form.isPending}
        error={form.error}
        onSubmit={form.submit}
      >
        <StepIntro
          icon="hand-wave-outline"
          title={t('displayName.title')}
          message={t('displayName.message')}
        />
        <DisplayNameField control={form.control} onSubmit={form.submit} />
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerSpacer: { height: size.header },
});
