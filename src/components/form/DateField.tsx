import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import { useDevice } from '../../device/DeviceContext';
import { useFormatters } from '../../hooks/useFormatters';
import { size, spacing, useIsDark } from '../../theme';
import { getToday } from '../../utils/dates';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useSheet } from '../SheetProvider';
import { SheetTitle } from '../SheetTitle';
import { Touchable } from '../Touchable';
import { ControlFrame, Field } from './Field';

interface DateFieldProps {
  label: string;
  value: string | null;
  onChange(value: string | null): void;
}

function DateSheet({ label, value, onChange }: DateFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const { formatDate, locale } = useFormatters();
  const isDark = useIsDark();
  const sheet = useSheet();
  const [date, setDate] = useState(() => value ?? getToday(getTimeZone()));
  return (
    <>
      <SheetTitle title={formatDate(date, 'field')} />
      <View style={styles.picker}>
        <DatePicker
          value={date}
          onChange={setDate}
          locale={locale}
          isDark={isDark}
          accessibilityLabel={label}
        />
      </View>
      <Button
        label={t('common.done')}
        onPress={() => {
          onChange(date);
          sheet.close();
        }}
      />
    </>
  );
}

/** An optional calendar date, shown with its weekday. */
export function DateField(props: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const sheet = useSheet();
  const text = props.value ? formatDate(props.value, 'field') : t('form.chooseDate');
  return (
    <Field label={props.label} isOptional>
      <ControlFrame>
        <Touchable
          aria-label={`${props.label}: ${text}`}
          onPress={() => sheet.open(<DateSheet {...props} />)}
          style={styles.value}
        >
          <AppText color={props.value ? 'textPrimary' : 'textTertiary'} style={styles.text}>
            {text}
          </AppText>
          {!props.value && (
            <View style={styles.icon}>
              <Icon name="calendar-blank-outline" size={20} color="textTertiary" />
            </View>
          )}
        </Touchable>
        {props.value ? (
          <IconButton
            icon="close-circle"
            iconSize={18}
            color="textTertiary"
            label={t('form.removeDate')}
            onPress={() => props.onChange(null)}
          />
        ) : null}
      </ControlFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control - 2,
    paddingLeft: 14,
  },
  text: { flex: 1 },
  icon: { paddingRight: spacing.md },
});
