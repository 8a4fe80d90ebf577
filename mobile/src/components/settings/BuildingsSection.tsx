import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Membership } from '../../api/types';
import { useTranslation } from '../../locales';
import { ListRow, SectionHeading, SheetRow } from '../ui';
import { MembershipDetails } from './MembershipDetails';

/** A manager can have dozens of buildings, which would push Sign out far down. */
const COLLAPSED_ROW_COUNT = 4;

export function BuildingsSection({ memberships }: { memberships: Membership[] }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setExpanded] = useState(false);
  const shownMemberships = isExpanded ? memberships : memberships.slice(0, COLLAPSED_ROW_COUNT);

  function describeMembership({ role, apartmentLabel }: Membership): string {
    const apartment = apartmentLabel && t('common.apartment', { label: apartmentLabel });
    return [role === 'manager' && t('common.roles.manager'), apartment].filter(Boolean).join(', ');
  }

  return (
    <>
      <SectionHeading title={t('settings.buildings.heading')} />
      {shownMemberships.map((membership, index) => (
        <SheetRow
          key={membership.id}
          icon="office-building-outline"
          title={membership.buildingName}
          subtitle={describeMembership(membership)}
          divider={index > 0}
          renderSheet={(closeSheet) => <MembershipDetails membership={membership} onClose={closeSheet} />}
        />
      ))}
      {shownMemberships.length < memberships.length && (
        <ListRow
          icon="chevron-down"
          title={t('settings.buildings.showAll', { total: memberships.length })}
          divider
          onPress={() => setExpanded(true)}
        />
      )}
      <ListRow
        icon="plus"
        title={t('settings.buildings.join')}
        titleColor="primary"
        divider
        onPress={() => navigation.navigate('JoinAnother')}
      />
    </>
  );
}
