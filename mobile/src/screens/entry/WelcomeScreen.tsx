import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LanguagePicker } from '../../components/entry/LanguagePicker';
import { AppText, Button, CountdownDial, Notice, Screen } from '../../components/ui';
import { useAuthStore } from '../../context/authStore';
import { useTranslation } from '../../locales';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

const DIAL_LEVEL = 0.47;
const DIAL_SIZE = { minimum: 120, maximum: 250 };

/** The height that the rest of the screen takes; the dial shrinks first on a small phone. */
const CONTENT_HEIGHT = 460;

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const t = useTranslation();
  const isExpired = useAuthStore((state) => state.isExpired);
  const availableHeight = useWindowDimensions().height - CONTENT_HEIGHT;
  const dialSize = Math.min(Math.max(availableHeight, DIAL_SIZE.minimum), DIAL_SIZE.maximum);

  return (
    <Screen
      hidesOfflineBanner
      footer={
        <View style={styles.footer}>
          <Button label={t('entry.signIn')} onPress={() => navigation.navigate('SignInEmail')} />
          <AppText variant="secondary" color="onSurfaceVariant" centered>
            {t('entry.welcome.promise')}
          </AppText>
        </View>
      }
    >
      {isExpired && <Notice tone="neutral" message={t('entry.welcome.expired')} />}
      <View style={styles.illustration}>
        <CountdownDial size={dialSize} level={DIAL_LEVEL} isRunning />
      </View>
      <View style={styles.texts}>
        <AppText variant="hero" role="heading">
          Oblo
        </AppText>
        <AppText variant="lead" color="onSurfaceVariant">
          {t('entry.welcome.tagline')}
        </AppText>
      </View>
      <LanguagePicker />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xs },
  texts: { flexGrow: 1, paddingBottom: spacing.md },
  footer: { gap: spacing.xs },
});
