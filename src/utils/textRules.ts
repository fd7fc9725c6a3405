import type { TFunction } from 'i18next';

/** Counts Unicode code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Creates react-hook-form rules for a text field. Without `requiredMessage` it may be empty. */
export function createTextRules(t: TFunction, maxLength: number, requiredMessage?: string) {
  return {
    validate(text: unknown): string | true {
      const characterCount = countCharacters(String(text));
      if (characterCount === 0) {
        return requiredMessage ?? true;
      }
      return characterCount <= maxLength || t('form.tooLong', { maxLength, characterCount });
    },
  };
}
