import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, RefreshControl } from 'react-native';

import { usePageListProps } from '@/components';
import { useManualRefresh } from '@/hooks/serverData';
import { useTheme } from '@/theme';

interface ServerListProps<Item> extends FlatListProps<Item> {
  refetch: () => Promise<unknown>;
}

/** A page's virtualized list of server data, with pull to refresh. */
export function ServerList<Item extends { id: string }>({
  refetch,
  ...listProps
}: ServerListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const pageListProps = usePageListProps();
  const pullToRefresh = useManualRefresh(refetch);
  return (
    <FlatList
      {...pageListProps}
      {...listProps}
      refreshControl={
        <RefreshControl
          {...pullToRefresh}
          tintColor={colors.secondaryText}
          colors={[colors.primary]}
          progressBackgroundColor={colors.card}
        />
      }
    />
  );
}
