import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../theme';
import { useScreenChrome } from './screenChrome';

export function usePullToRefresh(): ReactElement<RefreshControlProps> | undefined {
  const { onRefresh } = useScreenChrome();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (onRefresh === undefined) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().then(() => setIsRefreshing(false));
      }}
    />
  );
}
