import { useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useIsOffline } from '../hooks/useIsOffline';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { RequestError } from './Hint';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { useSheet } from './SheetProvider';
import { SheetTitle } from './SheetTitle';
import { showToast } from './system/ToastHost';

interface ConfirmationProps {
  icon: IconName;
  tone?: 'danger' | 'accent';
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirmDisabled?: boolean;
  isAvailableOffline?: boolean;
  /** A rejection is shown in the sheet, which stays open for a retry. */
  onConfirm(): unknown;
  /** Runs after a cancellation or a success. The default closes the sheet. */
  onDone?(): void;
}

/** The content of a sheet that asks before an action and then runs it. */
export function Confirmation({ tone = 'danger', ...props }: PropsWithChildren<ConfirmationProps>) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const isOpenRef = useRef(true);
  const finish = props.onDone ?? sheet.close;

  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  // The user can dismiss the sheet, and open another one, while the request runs.
  const confirmation = useAsyncAction(async () => {
    try {
      await props.onConfirm();
    } catch (error) {
      if (!isOpenRef.current) {
        showToast('error', getErrorMessage(error));
      }
      throw error;
    }
    if (isOpenRef.current) {
      finish();
    }
  });

  return (
    <>
      <View style={styles.icon}>
        <IconTile icon={props.icon} tone={tone} diameter={60} />
      </View>
      <SheetTitle title={props.title} />
      <AppText color="textSecondary" align="center" style={styles.message}>
        {props.message}
      </AppText>
      {props.children}
      <RequestError error={confirmation.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={props.cancelLabel ?? t('common.cancel')}
          isDisabled={confirmation.isPending}
          onPress={finish}
        />
        <Button
          variant={tone === 'danger' ? 'danger' : 'primary'}
          label={props.confirmLabel}
          isDisabled={props.isConfirmDisabled || (isOffline && !props.isAvailableOffline)}
          isPending={confirmation.isPending}
          onPress={confirmation.run}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center' },
  message: { marginTop: -spacing.xs, marginBottom: spacing.xs },
});
