import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/errors';

/** Returns a function that translates an error by its code. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return (error: unknown) => t(`errors.${getErrorCode(error)}`);
}
