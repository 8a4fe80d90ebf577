import { Fragment } from 'react';

import { AppText, ListRow, Screen, SectionHeading, StackHeader } from '../../components/ui';
import { useTranslation } from '../../locales';

/** Covers every personal column in server/migrations; a new one needs a line here. */
const SECTIONS = [
  {
    audience: 'neighbours',
    items: [
      { name: 'slots', icon: 'calendar-blank-outline' },
      { name: 'warnings', icon: 'alert-outline' },
    ],
  },
  {
    audience: 'management',
    items: [
      { name: 'membership', icon: 'account-outline' },
      { name: 'bookings', icon: 'star-outline' },
      { name: 'fixedTimes', icon: 'repeat' },
      { name: 'reports', icon: 'wrench-outline' },
    ],
  },
  { audience: 'support', items: [{ name: 'support', icon: 'message-text-outline' }] },
  {
    audience: 'nobody',
    items: [
      { name: 'email', icon: 'email-outline' },
      { name: 'history', icon: 'history' },
      { name: 'preferences', icon: 'cog-outline' },
      { name: 'access', icon: 'key-outline' },
      { name: 'phone', icon: 'cellphone' },
    ],
  },
] as const;

export function StoredDataScreen() {
  const t = useTranslation();
  return (
    <Screen hidesOfflineBanner header={<StackHeader title={t('settings.stored.title')} />}>
      <AppText variant="value" color="onSurfaceVariant">
        {t('settings.stored.intro')}
      </AppText>
      {SECTIONS.map(({ audience, items }) => (
        <Fragment key={audience}>
          <SectionHeading title={t(`settings.stored.audiences.${audience}`)} />
          {items.map(({ name, icon }, index) => (
            <ListRow
              key={name}
              icon={icon}
              avatarTone="neutral"
              title={t(`settings.stored.items.${name}.title`)}
              subtitle={t(`settings.stored.items.${name}.text`)}
              divider={index > 0}
            />
          ))}
        </Fragment>
      ))}
      <SectionHeading title={t('settings.stored.deletionTitle')} />
      <AppText variant="value" color="onSurfaceVariant">
        {t('settings.stored.deletion')}
      </AppText>
    </Screen>
  );
}
