import { useState, type ReactElement, type ReactNode } from 'react';
import {
  ActivityIndicator,
  FlatList,
  KeyboardAvoidingView,
  RefreshControl,
  StyleSheet,
  type FlatListProps,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset, useKeyboardOffset } from '../../hooks/useBottomInset';
import { GUTTER, spacing, useColors } from '../../theme';
import { ContentScrollView } from './ContentScrollView';
import { NetworkStatusBanner } from './NetworkStatusBanner';
import { QueryFallback, type QueryState } from './QueryContent';
import { useFooter } from './useFooter';

type FrameProps = {
  /** A `TabHeader` or `StackHeader`. */
  header?: ReactNode;
  /** Buttons that stay above the keyboard and the home bar. */
  footer?: ReactNode;
  /** For the screens before sign-in, which have nothing cached to be read-only about. */
  hidesOfflineBanner?: boolean;
  children: ReactNode;
};

function Frame({ header, hidesOfflineBanner, children }: Omit<FrameProps, 'footer'>) {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const keyboardOffset = useKeyboardOffset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={[styles.frame, { backgroundColor: colors.background, paddingTop: top }]}
    >
      {header}
      {!hidesOfflineBanner && <NetworkStatusBanner />}
      {children}
    </KeyboardAvoidingView>
  );
}

type ScrollOptions = {
  /** Enables pull to refresh; the spinner stays until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
};

type LayoutOptions = ScrollOptions & Pick<FrameProps, 'footer'> & { isFooterAlwaysPinned?: boolean };

function useScrollLayout({ onRefresh, contentStyle, footer, isFooterAlwaysPinned }: LayoutOptions) {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const { pinnedFooter, scrollingFooter } = useFooter(footer, bottomInset, isFooterAlwaysPinned);
  const hasFooter = pinnedFooter !== undefined;
  const [isRefreshing, setRefreshing] = useState(false);

  function refreshContent(): void {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  }

  const scrollProps = {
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
  return { scrollProps, hasFooter, pinnedFooter, scrollingFooter };
}

type ScreenProps = FrameProps & ScrollOptions & Pick<ScrollViewProps, 'stickyHeaderIndices'>;

/** A scrolling screen inside the gutter, clear of the safe areas, the tab bar and the keyboard. */
export function Screen({
  header,
  hidesOfflineBanner,
  stickyHeaderIndices,
  children,
  ...options
}: ScreenProps) {
  const { scrollProps, hasFooter, pinnedFooter, scrollingFooter } = useScrollLayout(options);
  return (
    <Frame header={header} hidesOfflineBanner={hidesOfflineBanner}>
      <ContentScrollView {...scrollProps} hasFooter={hasFooter} stickyHeaderIndices={stickyHeaderIndices}>
        {children}
        {scrollingFooter}
      </ContentScrollView>
      {pinnedFooter}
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
  const { onRefresh = query.refetch, contentStyle, footer, ...frameProps } = screenProps;
  const colors = useColors();
  const { scrollProps, hasFooter, pinnedFooter } = useScrollLayout({
    onRefresh,
    contentStyle,
    footer,
    // A button at the end of a list that loads page by page would be out of reach.
    isFooterAlwaysPinned: true,
  });
  return (
    <Frame {...frameProps}>
      <FlatList
        {...scrollProps}
        renderScrollComponent={(listProps) => <ContentScrollView {...listProps} hasFooter={hasFooter} />}
        // On Android a field in `listHeader` would lose the focus when it is clipped.
        removeClippedSubviews={false}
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
      {pinnedFooter}
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: spacing.xs },
  spinner: { padding: spacing.md },
});
