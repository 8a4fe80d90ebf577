import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, FittedTitle, Screen, StackHeader } from '../ui';

type EntryStepProps = {
  title: string;
  description: string;
  header?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
};

/** One step of the way in: a large title, an explanation, the fields and a button. */
export function EntryStep({
  title,
  description,
  header = <StackHeader />,
  footer,
  children,
}: EntryStepProps) {
  return (
    <Screen hidesOfflineBanner header={header} footer={footer} contentStyle={styles.content}>
      <View style={styles.intro}>
        <FittedTitle title={title} />
        <AppText variant="value" color="onSurfaceVariant">
          {description}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg }, intro: { gap: spacing.xs } });
