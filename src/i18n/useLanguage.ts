import { findBestLanguageTag } from 'react-native-localize';
import { constraints } from '../api/constraints.gen';
import type { Language } from '../api/types';
import { useAppSelector } from '../store/hooks';

/** The language that the user chose, or else the best match for the device's languages. */
export function useLanguage(): Language {
  const preference = useAppSelector(state => state.preferences.language);
  if (preference !== 'system') {
    return preference;
  }
  return findBestLanguageTag(constraints.Language.enum)?.languageTag ?? 'en';
}
