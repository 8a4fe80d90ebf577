import { useState, type ReactElement, type ReactNode } from 'react';
import {
  ActivityIndicator,
  FlatList,
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset, useKeyboardOffset } from '../../hooks/useBottomInset';
import { GUTTER, spacing, useColors } from '../../theme';
import { NetworkStatusBanner } from './NetworkStatusBanner';
import { QueryFallback, type QueryState } from './QueryContent';

type FrameProps = {
  /** A `TabHeader` or `StackHeader`. */
  header?: ReactNode;
  /** Buttons that stay above the keyboard and the home bar. */
  footer?: ReactNode;
  /** For the screens before sign-in, which have nothing cached to be read-only about. */
  hidesOfflineBanner?: boolean;
  children: ReactNode;
};

function Frame({ header, footer, hidesOfflineBanner, children }: FrameProps) {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const keyboardOffset = useKeyboardOffset();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={[styles.frame, { backgroundColor: colors.background, paddingTop: top }]}
    >
      {header}
      {!hidesOfflineBanner && <NetworkStatusBanner />}
      {children}
      {footer ? <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

type ScrollOptions = {
  /** Enables pull to refresh; the spinner stays until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
};

function useScrollProps({ onRefresh, contentStyle }: ScrollOptions, hasFooter: boolean) {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const [isRefreshing, setRefreshing] = useState(false);

  function refreshContent(): void {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: [
      styles.content,
      { paddingBottom: spacing.md + (hasFooter ? 0 : bottomInset) },
      contentStyle,
    ],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}

type ScreenProps = FrameProps & ScrollOptions & Pick<ScrollViewProps, 'stickyHeaderIndices'>;

/** A scrolling screen inside the gutter, clear of the safe areas, the tab bar and the keyboard. */
export function Screen({
  onRefresh,
  contentStyle,
  stickyHeaderIndices,
  children,
  ...frameProps
}: ScreenProps) {
  const scrollProps = useScrollProps({ onRefresh, contentStyle }, Boolean(frameProps.footer));
  return (
    <Frame {...frameProps}>
      <ScrollView {...scrollProps} stickyHeaderIndices={stickyHeaderIndices}>
        {children}
      </ScrollView>
    </Frame>
  );
}

type ListScreenProps<Item> = Omit<FrameProps, 'children'> &
  ScrollOptions &
  Pick<FlatListProps<Item>, 'renderItem' | 'keyExtractor'> & {
    /** The result of `useQuery` or `usePagedQuery`. */
    query: QueryState<readonly Item[]> & { loadNextPage?: () => void; isFetchingNextPage?: boolean };
    emptyState: ReactElement;
    listHeader?: ReactElement;
    listFooter?: ReactElement;
  };

/** A `Screen` around a virtualised list, with its loading, error, offline and empty states. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const { query, renderItem, keyExtractor, emptyState, listHeader, listFooter, ...screenProps } = props;
  const { onRefresh = query.refetch, contentStyle, ...frameProps } = screenProps;
  const colors = useColors();
  const scrollProps = useScrollProps({ onRefresh, contentStyle }, Boolean(frameProps.footer));
  return (
    <Frame {...frameProps}>
      <FlatList
        {...scrollProps}
        data={query.data ?? []}
        renderItem={renderItem}
        keyExtractor={keyExtractor}
        onEndReached={query.loadNextPage}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator color={colors.primary} style={styles.spinner} />
          ) : (
            listFooter
          )
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: spacing.xs },
  footer: { gap: spacing.xxs, paddingHorizontal: GUTTER, paddingTop: spacing.xs },
  spinner: { padding: spacing.md },
});
