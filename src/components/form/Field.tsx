import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, size, spacing, useStyles, type Colors } from '../../theme';
import { AppText } from '../AppText';
import { ErrorHint } from '../Hint';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  counter?: string;
  error?: string;
}

/** A control with its label above and its error below. */
export function Field({
  label,
  isOptional,
  counter,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
          {isOptional && !counter && (
            <AppText variant="caption" color="textTertiary">
              {`  ${t('form.optional')}`}
            </AppText>
          )}
        </AppText>
        {counter ? (
          <AppText variant="caption" color={error ? 'danger' : 'textTertiary'}>
            {counter}
          </AppText>
        ) : null}
      </View>
      {children}
      <ErrorHint text={error} />
    </View>
  );
}

interface ControlFrameProps extends ViewProps {
  isFocused?: boolean;
  hasError?: boolean;
}

/** The outlined box around an input. */
export function ControlFrame({ isFocused, hasError, style, ...props }: ControlFrameProps) {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}
      {...props}
    />
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    labelRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    label: { flex: 1 },
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: size.control,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.textSecondary },
    invalid: { borderColor: colors.danger },
  });
