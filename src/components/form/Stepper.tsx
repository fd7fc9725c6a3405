import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ControlFrame } from './Field';

interface StepperProps {
  label: string;
  value: number;
  max: number;
  onChange(value: number): void;
}

/** A count from 1 to `max`. */
export function Stepper({ label, value, max, onChange }: StepperProps) {
  const { t } = useTranslation();

  function changeValue(newValue: number) {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(String(newValue));
  }

  return (
    <ControlFrame role="group" aria-label={label}>
      <IconButton
        icon="minus"
        iconSize={20}
        label={t('form.decrease')}
        isDisabled={value <= 1}
        onPress={() => changeValue(value - 1)}
      />
      <AppText variant="bodyStrong" align="center" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="plus"
        iconSize={20}
        label={t('form.increase')}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </ControlFrame>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, minWidth: 40 },
});
