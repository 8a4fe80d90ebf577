import type { ComponentType } from 'react';

import type { Membership } from '../../api/types';
import { useMemberships } from '../../hooks/useMe';
import { useTranslation } from '../../locales';
import type { ManageParamList } from '../../navigation/manageRoutes';
import type { RootScreenProps } from '../../navigation/routes';
import { EmptyState, Screen, StackHeader } from '../ui';

type ManageRoute = keyof ManageParamList;

export type ManageScreenProps<Route extends ManageRoute> = RootScreenProps<Route> & {
  membership: Membership;
};

/** Passes a screen the user's membership of the route's building, or says that they no longer manage it. */
export function withManagerMembership<Route extends ManageRoute>(
  ManageScreen: ComponentType<ManageScreenProps<Route>>,
) {
  return function GuardedScreen(props: RootScreenProps<Route>) {
    const t = useTranslation();
    const { params } = props.route as RootScreenProps<ManageRoute>['route'];
    const membership = useMemberships().find(
      ({ buildingId, role }) => buildingId === params.buildingId && role === 'manager',
    );
    if (membership) return <ManageScreen key={membership.id} {...props} membership={membership} />;
    return (
      <Screen header={<StackHeader />}>
        <EmptyState
          icon="office-building-remove-outline"
          tone="neutral"
          title={t('manage.noAccess.title')}
          message={t('manage.noAccess.message')}
        />
      </Screen>
    );
  };
}
