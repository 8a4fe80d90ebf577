import { useNavigation } from '@react-navigation/native';

import type { Membership } from '../../api/types';
import { useTranslation } from '../../locales';
import { joinLabels } from '../../utils/format';
import { ListRow, SectionHeading, SheetList, SheetRow } from '../ui';
import { MembershipDetails } from './MembershipDetails';

/** A manager can have dozens of buildings, which would push Sign out far down. */
const MAX_INLINE_ROW_COUNT = 4;

function MembershipRow({ membership, divider }: { membership: Membership; divider: boolean }) {
  const t = useTranslation();
  const { buildingName, role, apartmentLabel } = membership;
  return (
    <SheetRow
      icon="office-building-outline"
      title={buildingName}
      subtitle={joinLabels(
        role === 'manager' && t('common.roles.manager'),
        apartmentLabel && t('common.apartment', { label: apartmentLabel }),
      )}
      divider={divider}
      renderSheet={(closeSheet) => <MembershipDetails membership={membership} onClose={closeSheet} />}
    />
  );
}

export function BuildingsSection({ memberships }: { memberships: Membership[] }) {
  const t = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeading title={t('settings.buildings.heading')} />
      {memberships.slice(0, MAX_INLINE_ROW_COUNT).map((membership, index) => (
        <MembershipRow key={membership.id} membership={membership} divider={index > 0} />
      ))}
      {memberships.length > MAX_INLINE_ROW_COUNT && (
        <SheetRow
          icon="format-list-bulleted"
          title={t('settings.buildings.showAll', { total: memberships.length })}
          divider
          renderSheet={() => (
            <SheetList
              title={t('settings.buildings.heading')}
              data={memberships}
              keyExtractor={({ id }) => id}
              renderItem={({ item, index }) => <MembershipRow membership={item} divider={index > 0} />}
            />
          )}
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
