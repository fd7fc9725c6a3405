import { useLayoutEffect, useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { getCountry } from 'react-native-localize';
import { FormattersContext } from '../hooks/useFormatters';
import { createFormatters } from '../utils/formatters';
import { i18n } from '.';
import { useLanguage } from './useLanguage';

/** Applies the language to texts, and the language and the device's region to dates and prices. */
export function LocaleProvider({ children }: PropsWithChildren) {
  const language = useLanguage();
  const formatters = useMemo(() => createFormatters(`${language}-${getCountry()}`), [language]);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
