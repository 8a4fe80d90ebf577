import { StyleSheet, View } from 'react-native';

import { JoinForm } from '../../components/entry/JoinForm';
import { AppText, RoundButton } from '../../components/ui';
import { useMe } from '../../hooks/useMe';
import { useTranslation } from '../../locales';
import type { RootScreenProps } from '../../navigation/routes';
import { DISPLAY_MAX_FONT_SCALE, GUTTER, spacing } from '../../theme';

/** The only screen of a user without a building, so its header stands in for the Help and Settings tabs. */
export function JoinScreen({ navigation }: RootScreenProps<'Join'>) {
  const t = useTranslation();
  const email = useMe().data?.email;
  const header = (
    <View style={styles.header}>
      <AppText
        variant="secondary"
        color="onSurfaceVariant"
        numberOfLines={1}
        maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE}
        style={styles.email}
      >
        {email}
      </AppText>
      <RoundButton
        icon="help-circle-outline"
        label={t('common.tabs.Help')}
        onPress={() => navigation.navigate('JoinHelp')}
      />
      <RoundButton
        icon="cog-outline"
        label={t('common.tabs.Settings')}
        onPress={() => navigation.navigate('JoinSettings')}
      />
    </View>
  );
  return <JoinForm title={t('entry.join.title')} header={header} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.xs,
  },
  email: { flex: 1 },
});
