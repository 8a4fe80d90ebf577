import { useNavigation } from '@react-navigation/native';

import type { Membership } from '../../api/types';
import { useTranslation } from '../../locales';
import { ListRow, SectionHeading } from '../ui';
import { MembershipDetails } from './MembershipDetails';
import { SheetRow } from './SheetRow';

export function BuildingsSection({ memberships }: { memberships: Membership[] }) {
  const t = useTranslation();
  const navigation = useNavigation();

  function describeMembership({ role, apartmentLabel }: Membership): string {
    const apartment = apartmentLabel && t('common.apartment', { label: apartmentLabel });
    return [role === 'manager' && t('common.roles.manager'), apartment].filter(Boolean).join(', ');
  }

  return (
    <>
      <SectionHeading title={t('settings.buildings.heading')} />
      {memberships.map((membership, index) => (
        <SheetRow
          key={membership.id}
          icon="office-building-outline"
          title={membership.buildingName}
          subtitle={describeMembership(membership)}
          divider={index > 0}
          renderSheet={(closeSheet) => <MembershipDetails membership={membership} onClose={closeSheet} />}
        />
      ))}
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
