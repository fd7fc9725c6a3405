import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, spacing } from '../theme';

/** The padding that keeps scrolled content clear of the home bar and of a floating button. */
export function useBottomPadding({ hasFloatingButton = false } = {}): number {
  const insets = useSafeAreaInsets();
  return insets.bottom + spacing.lg + (hasFloatingButton ? size.control + spacing.xl : 0);
}
