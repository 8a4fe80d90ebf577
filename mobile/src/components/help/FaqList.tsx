import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { spacing } from '../../theme';
import { AppText, Icon, ListRow } from '../ui';

type FaqItemProps = { entry: Schema['FaqEntry']; divider: boolean };

function FaqItem({ entry, divider }: FaqItemProps) {
  const [isExpanded, setExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={entry.question}
        titleColor={isExpanded ? 'primary' : undefined}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />}
        aria-expanded={isExpanded}
        divider={divider}
        onPress={() => setExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText variant="value" color="onSurfaceVariant" style={styles.answer}>
          {entry.answer}
        </AppText>
      )}
    </View>
  );
}

export function FaqList({ entries }: { entries: Schema['FaqEntry'][] }) {
  return entries.map((entry, index) => <FaqItem key={entry.id} entry={entry} divider={index > 0} />);
}

const styles = StyleSheet.create({ answer: { paddingBottom: spacing.md } });
