import { useEffect, useRef, type ComponentRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { spacing, type TextVariant } from '../../theme';
import { AppText } from './AppText';
import { FittedTitle } from './FittedTitle';
import { SHEET_ANIMATION_MS } from './SheetSurface';

export type SheetHeaderProps = {
  title: string;
  /** `display` for a slot's time range. */
  titleVariant?: Extract<TextVariant, 'title' | 'display'>;
  /** The small line above the title. */
  overline?: string;
  description?: string;
};

/** Takes the screen reader's focus once the sheet has slid in, and when its content is replaced. */
export function SheetHeader({ title, titleVariant = 'title', overline, description }: SheetHeaderProps) {
  const { screenReader } = useAdapters();
  const header = useRef<ComponentRef<typeof View>>(null);

  useEffect(() => {
    const timeout = setTimeout(
      () => header.current && screenReader.focusView(header.current),
      SHEET_ANIMATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [title, screenReader]);

  return (
    <View ref={header} accessible style={styles.header}>
      {overline ? (
        <AppText variant="value" color="onSurfaceVariant">
          {overline}
        </AppText>
      ) : null}
      <FittedTitle title={title} variant={titleVariant} />
      {description ? (
        <AppText variant="value" color="onSurfaceVariant">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xxs, marginBottom: spacing.sm } });
