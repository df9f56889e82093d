import {type ReactNode, type Ref, useState} from 'react';
import {
  FlatList,
  type FlatListProps,
  RefreshControl,
  StyleSheet,
} from 'react-native';
import {useTheme} from '../../theme';
import {Empty, type EmptyProps} from '../states/Empty';
import {Failed} from '../states/Failed';
import {Loading} from '../states/Loading';

interface ListProps<Item> extends Omit<
  FlatListProps<Item>,
  'data' | 'onRefresh'
> {
  /** `undefined` until the first page is there. */
  items: readonly Item[] | undefined;
  ref?: Ref<FlatList<Item>>;
  empty: EmptyProps;
  /** Under the last item, or under the empty state. */
  footer?: ReactNode;
  error?: unknown;
  loadingMore?: boolean;
  /** Pull to refresh. The spinner stays until what it returns settles. */
  onRefresh?: () => unknown;
  /** Left out, Retry refreshes. */
  onRetry?: () => unknown;
}

const sheet = StyleSheet.create({content: {flexGrow: 1}});

/** A list with its loading, empty and error states, and pull to refresh. */
export const List = <Item,>({
  items,
  empty,
  footer,
  error,
  loadingMore,
  onRefresh,
  onRetry = onRefresh,
  ...props
}: ListProps<Item>) => {
  const {colors} = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  const refresh = async () => {
    setRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setRefreshing(false);
    }
  };

  const failed = error ? <Failed error={error} onRetry={onRetry} /> : null;
  return (
    <FlatList
      data={items ?? []}
      contentContainerStyle={sheet.content}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        failed ?? (items ? <Empty {...empty} /> : <Loading />)
      }
      ListFooterComponent={
        <>
          {loadingMore ? <Loading /> : !!items?.length && failed}
          {footer}
        </>
      }
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.background}
          />
        )
      }
      {...props}
    />
  );
};
