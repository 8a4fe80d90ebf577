import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { GUTTER, spacing } from '../../theme';
import { ContentScrollView } from './ContentScrollView';
import { SheetHeader } from './SheetHeader';

type SheetListProps<Item> = Pick<FlatListProps<Item>, 'data' | 'renderItem' | 'keyExtractor'> & {
  title: string;
};

/** The content of a `Sheet` that is a virtualised list. */
export function SheetList<Item>({ title, ...listProps }: SheetListProps<Item>) {
  return (
    <FlatList
      {...listProps}
      ListHeaderComponent={<SheetHeader title={title} />}
      renderScrollComponent={(scrollProps) => <ContentScrollView {...scrollProps} />}
      alwaysBounceVertical={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { paddingHorizontal: GUTTER, paddingBottom: spacing.xs },
});
