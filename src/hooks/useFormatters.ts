import { createContext, useContext } from 'react';
import { createFormatters } from '../utils/formatters';

export const FormattersContext = createContext(createFormatters('en'));

export function useFormatters() {
  return useContext(FormattersContext);
}
