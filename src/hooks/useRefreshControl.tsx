import { RefreshControl } from 'react-native';
import { useColors } from '../theme';
import { useAsyncAction } from './useAsyncAction';

/** Returns a pull-to-refresh control that spins only for refreshes that the user started. */
export function useRefreshControl(refetch: () => PromiseLike<unknown>) {
  const colors = useColors();
  const refresh = useAsyncAction(async () => refetch());
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
