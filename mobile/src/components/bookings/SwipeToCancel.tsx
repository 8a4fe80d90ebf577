import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTranslation } from '../../locales';
import { GUTTER, spacing, useColors } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';

type SwipeToCancelProps = {
  onCancel: () => void;
  /** True from the start of a swipe until the row has closed. */
  onSwipedChange: (isSwiped: boolean) => void;
  children: ReactNode;
};

/** Reveals a cancel action behind a `ListRow`. Screen readers use the row's own cancel button. */
export function SwipeToCancel({ onCancel, onSwipedChange, children }: SwipeToCancelProps) {
  const t = useTranslation();
  const colors = useColors();

  function renderAction(_progress: unknown, _translation: unknown, swipeable: SwipeableMethods) {
    return (
      <View aria-hidden style={{ backgroundColor: colors.error }}>
        <Touchable
          onPress={() => {
            swipeable.close();
            onCancel();
          }}
          style={styles.action}
        >
          <View style={styles.actionContent}>
            <Icon name="close" color="onError" />
            <AppText variant="badge" color="onError">
              {t('bookings.cancel')}
            </AppText>
          </View>
        </Touchable>
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => onSwipedChange(true)}
      onSwipeableClose={() => onSwipedChange(false)}
      containerStyle={styles.container}
      childrenContainerStyle={[styles.row, { backgroundColor: colors.background }]}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -GUTTER },
  row: { paddingHorizontal: GUTTER },
  action: { flex: 1, minWidth: 92, justifyContent: 'center', paddingHorizontal: spacing.sm },
  actionContent: { alignItems: 'center', gap: 2 },
});
