import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { countCharacters, createTextRules } from '../../utils/textRules';
import { TextField, type TextFieldProps } from './TextField';

// A single-line field shows its counter once the text reaches this share of the limit.
const COUNTER_THRESHOLD = 0.8;

interface FormTextFieldProps<Values extends FieldValues>
  extends Pick<UseControllerProps<Values>, 'control' | 'name'>, Omit<TextFieldProps, 'maxLength'> {
  /** Longer text is kept and reported, never cut off. */
  maxLength: number;
  requiredMessage?: string;
}

/** A `TextField` bound to react-hook-form, with a length limit in code points. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  maxLength,
  requiredMessage,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: createTextRules(t, maxLength, requiredMessage),
  });
  const characterCount = countCharacters(field.value);
  const counterThreshold = fieldProps.multiline ? 1 : maxLength * COUNTER_THRESHOLD;
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      isOptional={!requiredMessage}
      counter={characterCount >= counterThreshold ? `${characterCount} / ${maxLength}` : undefined}
      {...fieldProps}
    />
  );
}
