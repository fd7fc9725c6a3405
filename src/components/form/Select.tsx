import { Picker } from '@react-native-picker/picker';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, spacing, useColors } from '../../theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import type { Option } from '../OptionList';
import { useSheet } from '../SheetProvider';
import { SheetTitle } from '../SheetTitle';
import { Touchable } from '../Touchable';

interface SelectProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

function renderPickerItems(options: Option<string>[]) {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

function WheelSheet<Value extends string>({ label, options, value, onChange }: SelectProps<Value>) {
  const { t } = useTranslation();
  const colors = useColors();
  const sheet = useSheet();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <>
      <SheetTitle title={label} />
      <Picker
        accessibilityLabel={label}
        selectedValue={selectedValue}
        onValueChange={newValue => {
          setSelectedValue(newValue);
          onChange(newValue);
        }}
        itemStyle={{ color: colors.textPrimary }}
      >
        {renderPickerItems(options)}
      </Picker>
      <Button label={t('common.done')} onPress={sheet.close} />
    </>
  );
}

/** Shows `children` as the current choice and opens the platform's picker when pressed. */
export function Select<Value extends string>({
  children,
  ...props
}: PropsWithChildren<SelectProps<Value>>) {
  const sheet = useSheet();
  const colors = useColors();
  const chevron = <Icon name="chevron-down" size={20} color="textSecondary" />;

  // The iOS picker is a tall wheel, so it goes in a sheet. Android's opens a dialog by itself.
  if (Platform.OS === 'ios') {
    return (
      <Touchable
        aria-label={props.label}
        aria-valuetext={props.options.find(option => option.value === props.value)?.label}
        onPress={() => sheet.open(<WheelSheet {...props} />)}
        style={[styles.choice, props.style]}
      >
        {children}
        {chevron}
      </Touchable>
    );
  }
  // The picker is covered rather than transparent, because TalkBack skips a view with no opacity.
  return (
    <View style={[styles.clip, props.style]}>
      <Picker
        accessibilityLabel={props.label}
        prompt={props.label}
        selectedValue={props.value}
        onValueChange={newValue => props.onChange(newValue)}
        style={[styles.picker, { backgroundColor: colors.surface }]}
      >
        {renderPickerItems(props.options)}
      </Picker>
      <View aria-hidden style={[styles.choice, styles.cover, { backgroundColor: colors.surface }]}>
        {children}
        {chevron}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control - 2,
    gap: 2,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  clip: { overflow: 'hidden', borderRadius: radius.control },
  picker: { position: 'absolute', width: '100%', height: '100%', borderWidth: 0 },
  cover: { pointerEvents: 'none' },
});
