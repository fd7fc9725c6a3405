import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Confirmation } from '../../components/Confirmation';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useSheet } from '../../components/SheetProvider';
import { signOut } from '../../features/sessionThunks';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { DataSection } from './DataSection';
import { DisplayNameSheet } from './DisplayNameSheet';
import { PreferencesSection } from './PreferencesSection';
import { ThemeSelector } from './ThemeSelector';

export function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const user = useAppSelector(state => state.session.user);

  function confirmSignOut() {
    sheet.open(
      <Confirmation
        icon="logout"
        tone="accent"
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        isAvailableOffline
        onConfirm={() => dispatch(signOut())}
      />,
    );
  }

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      {user && (
        <ScrollContent>
          <Card>
            <Row
              leading={<Avatar name={user.displayName} />}
              title={user.displayName}
              subtitle={user.email}
              subtitleLineCount={1}
              trailingIcon="pencil-outline"
              isDisabled={isOffline}
              onPress={() => sheet.open(<DisplayNameSheet />)}
            />
          </Card>
          <Section title={t('settings.appearance')}>
            <ThemeSelector />
          </Section>
          <PreferencesSection remindersEnabled={user.remindersEnabled} />
          <DataSection />
          <Button
            variant="secondary"
            icon="logout"
            label={t('settings.signOut.action')}
            onPress={confirmSignOut}
            style={styles.signOut}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  signOut: { marginTop: spacing.md },
});
