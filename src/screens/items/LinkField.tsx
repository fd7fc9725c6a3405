import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { constraints } from '../../api/constraints.gen';
import { getErrorCode } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { useDevice } from '../../device/DeviceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { spacing, useColors } from '../../theme';
import { createTextRules } from '../../utils/textRules';
import type { ItemFormValues } from './itemFields';
import type { DetectionState, LinkDetection } from './useLinkDetection';

interface LinkFieldProps {
  control: Control<ItemFormValues>;
  detection: LinkDetection;
}

/** Typing and deleting change the text by one character or shorten it. Anything else is a paste. */
function isPaste(previousText: string, text: string): boolean {
  return Math.abs(text.length - previousText.length) !== 1 && !previousText.includes(text);
}

function DetectionIndicator({ status }: Pick<DetectionState, 'status'>) {
  const { t } = useTranslation();
  const colors = useColors();
  useAnnouncement(status === 'detected' ? t('itemForm.detected') : undefined);
  return (
    <View style={styles.indicator}>
      {status === 'pending' && (
        <ActivityIndicator aria-label={t('itemForm.detecting')} color={colors.accent} />
      )}
      {status === 'detected' && <Icon name="check-circle" size={20} color="success" />}
    </View>
  );
}

export function LinkField({ control, detection }: LinkFieldProps) {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const getErrorMessage = useErrorMessage();
  const { field, fieldState } = useController({
    control,
    name: 'sourceUrl',
    rules: createTextRules(t, constraints.LinkText.maxLength),
  });
  const { state } = detection;
  const error = state.status === 'failed' ? state.error : undefined;
  const isNotWebLink = getErrorCode(error) === 'not_web_link';
  const hasFailed = state.status === 'empty' || (state.status === 'failed' && !isNotWebLink);
  useAnnouncement(hasFailed ? t('itemForm.detectionFailed') : undefined);

  function handleChangeText(text: string) {
    const shouldDetect = text === '' || isPaste(field.value, text);
    field.onChange(text);
    if (shouldDetect) {
      detection.detectIfChanged();
    }
  }

  return (
    <>
      <TextField
        ref={field.ref}
        label={t('itemForm.link')}
        isOptional
        placeholder={t('itemForm.linkPlaceholder')}
        value={field.value}
        onChangeText={handleChangeText}
        onBlur={detection.detectIfChanged}
        error={fieldState.error?.message ?? (isNotWebLink ? getErrorMessage(error) : undefined)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        trailing={
          field.value === '' ? (
            <Button
              variant="link"
              isSmall
              label={t('itemForm.paste')}
              onPress={() => clipboard.readText().then(handleChangeText)}
              style={styles.paste}
            />
          ) : (
            <DetectionIndicator status={state.status} />
          )
        }
      />
      {hasFailed && (
        <Banner
          icon="text-box-remove-outline"
          tone="warning"
          title={t('itemForm.detectionFailed')}
          message={error ? getErrorMessage(error) : t('itemForm.enterManually')}
          action={error ? { label: t('common.retry'), onPress: detection.retry } : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingRight: spacing.md },
  paste: { marginRight: spacing.xs },
});
