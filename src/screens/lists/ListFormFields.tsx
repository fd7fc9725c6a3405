import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { constraints } from '../../api/constraints.gen';
import { AppText } from '../../components/AppText';
import { Art } from '../../components/Art';
import { DateField } from '../../components/form/DateField';
import { ControlFrame, Field } from '../../components/form/Field';
import { FieldRow } from '../../components/form/FieldRow';
import { FormTextField } from '../../components/form/FormTextField';
import { Select } from '../../components/form/Select';
import { PopOnChange } from '../../components/PopOnChange';
import { radius, spacing, useColors } from '../../theme';
import type { ListFields } from './listFields';

export function ListFormFields({ control }: { control: Control<ListFields> }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { field: occasion } = useController({ control, name: 'occasion' });
  const { field: eventDate } = useController({ control, name: 'eventDate' });
  const occasionOptions = constraints.Occasion.enum.map(value => ({
    value,
    label: t(`occasions.${value}`),
  }));

  return (
    <>
      <View style={[styles.art, { backgroundColor: colors.occasionTint[occasion.value] }]}>
        <PopOnChange value={occasion.value}>
          <Art name={occasion.value} size={116} />
        </PopOnChange>
      </View>
      <FormTextField
        control={control}
        name="name"
        label={t('listForm.name')}
        placeholder={t('listForm.namePlaceholder')}
        requiredMessage={t('listForm.nameRequired')}
        maxLength={constraints.ListName.maxLength}
        returnKeyType="done"
      />
      <Field label={t('listForm.occasion')}>
        <ControlFrame>
          <Select
            label={t('listForm.occasion')}
            options={occasionOptions}
            value={occasion.value}
            onChange={occasion.onChange}
            style={styles.select}
          >
            <AppText style={styles.selectedOccasion}>{t(`occasions.${occasion.value}`)}</AppText>
          </Select>
        </ControlFrame>
      </Field>
      <FieldRow>
        <DateField
          label={t('listForm.date')}
          value={eventDate.value}
          onChange={eventDate.onChange}
        />
        <FormTextField
          control={control}
          name="mood"
          label={t('listForm.mood')}
          placeholder={t('listForm.moodPlaceholder')}
          maxLength={constraints.Mood.maxLength}
          returnKeyType="done"
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="message"
        label={t('listForm.message')}
        placeholder={t('listForm.messagePlaceholder')}
        maxLength={constraints.Message.maxLength}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center', padding: spacing.sm, borderRadius: radius.card },
  select: { flex: 1 },
  selectedOccasion: { flex: 1, paddingLeft: 14 },
});
