import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';

import { TabOrStackHeader } from '../../components/app/TabOrStackHeader';
import { AccountSection } from '../../components/settings/AccountSection';
import { BuildingsSection } from '../../components/settings/BuildingsSection';
import { DefaultAlarmRow } from '../../components/settings/DefaultAlarmRow';
import { PermissionRow } from '../../components/settings/PermissionRow';
import { ProfileSection } from '../../components/settings/ProfileSection';
import { ReminderRows } from '../../components/settings/ReminderRows';
import { AppText, QueryContent, Screen, SectionHeading } from '../../components/ui';
import { useMe } from '../../hooks/useMe';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';

export function SettingsScreen() {
  const t = useTranslation();
  const me = useMe();
  return (
    <Screen
      header={<TabOrStackHeader title={t('common.tabs.Settings')} caption={me.data?.email} />}
      onRefresh={me.refetch}
    >
      <QueryContent query={me}>
        {(user) => (
          <>
            <ProfileSection displayName={user.displayName} />
            {user.memberships.length > 0 && (
              <>
                <SectionHeading title={t('settings.reminders.heading')} />
                <ReminderRows user={user} />
                <DefaultAlarmRow />
                <PermissionRow />
                <BuildingsSection memberships={user.memberships} />
              </>
            )}
            <AccountSection />
          </>
        )}
      </QueryContent>
      <AppText variant="secondary" color="onSurfaceVariant" centered style={styles.version}>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: spacing.md } });
