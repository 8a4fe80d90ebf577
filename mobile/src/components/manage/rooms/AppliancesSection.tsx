import { useState } from 'react';

import type { Appliance, Room } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { formatDuration } from '../../../utils/format';
import { APPLIANCE_ICONS, ListRow, SectionHeading } from '../../ui';
import { ApplianceSheet } from './ApplianceSheet';

export function AppliancesSection({ room }: { room: Room }) {
  const t = useTranslation();
  const [selection, setSelection] = useState<Appliance | 'new' | null>(null);
  const hasAppliances = room.appliances.length > 0;
  return (
    <>
      <SectionHeading title={t('manage.appliances.title')} />
      {room.appliances.map((appliance, index) => {
        const isFaulty = appliance.status === 'faulty';
        return (
          <ListRow
            key={appliance.id}
            icon={APPLIANCE_ICONS[appliance.type]}
            avatarTone={isFaulty ? 'warning' : 'neutral'}
            title={appliance.name}
            subtitle={
              isFaulty
                ? t('manage.appliances.faulty')
                : t('manage.appliances.timer', { duration: formatDuration(appliance.defaultTimerMin) })
            }
            subtitleColor={isFaulty ? 'warning' : undefined}
            chevron
            divider={index > 0}
            onPress={() => setSelection(appliance)}
          />
        );
      })}
      <ListRow
        icon="plus"
        avatarTone="primary"
        title={t('manage.appliances.add')}
        titleColor="primary"
        subtitle={hasAppliances ? undefined : t('manage.setup.appliances.hint')}
        divider={hasAppliances}
        onPress={() => setSelection('new')}
      />
      <ApplianceSheet room={room} selection={selection} onClose={() => setSelection(null)} />
    </>
  );
}
