import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { constraints } from '../../api/constraints.gen';
import { FormTextField } from './FormTextField';

interface DisplayNameFieldProps {
  control: Control<{ displayName: string }>;
  onSubmit(): void;
}

export function DisplayNameField({ control, onSubmit }: DisplayNameFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="displayName"
      label={t('displayName.label')}
      requiredMessage={t('displayName.required')}
      maxLength={constraints.DisplayName.maxLength}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
