import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Select } from '../../components/form/Select';
import { TextField } from '../../components/form/TextField';
import { CURRENCIES } from '../../constants/currencies';
import { useFormatters } from '../../hooks/useFormatters';
import { findCurrency, parsePrice } from '../../utils/priceInput';
import { getDeviceCurrency, type ItemFormValues } from './itemFields';

export function PriceField({ control }: { control: Control<ItemFormValues> }) {
  const { t } = useTranslation();
  const { formatPriceInput, groupSeparator } = useFormatters();
  const { field: currency } = useController({ control, name: 'currency' });
  const { field: price, fieldState } = useController({
    control,
    name: 'price',
    rules: {
      validate(text) {
        const result = parsePrice(text, groupSeparator);
        return 'error' in result
          ? t(`itemForm.priceErrors.${result.error}`, { example: formatPriceInput('12.50') })
          : true;
      },
    },
  });
  const currencyOptions = [...new Set([getDeviceCurrency(), ...CURRENCIES, currency.value])].map(
    code => ({ value: code, label: code }),
  );

  return (
    <TextField
      ref={price.ref}
      label={t('itemForm.price')}
      isOptional
      placeholder={formatPriceInput('0.00')}
      value={price.value}
      onChangeText={text => {
        price.onChange(text);
        currency.onChange(findCurrency(text, currency.value));
      }}
      error={fieldState.error?.message}
      inputMode="decimal"
      returnKeyType="done"
      trailing={
        <Select
          label={t('itemForm.currency')}
          options={currencyOptions}
          value={currency.value}
          onChange={currency.onChange}
        >
          <AppText variant="label" color="textSecondary">
            {currency.value}
          </AppText>
        </Select>
      }
    />
  );
}
