import { useMemberships } from '../../hooks/useMe';
import { useTranslation } from '../../locales';
import { Notice } from '../ui';

const MAX_NAMED_BUILDINGS = 3;

/** Warns of the buildings that deleting the account would leave without a manager. */
export function OnlyManagerNotice() {
  const t = useTranslation();
  const buildingNames = useMemberships()
    .filter(({ onlyManager }) => onlyManager)
    .map(({ buildingName }) => buildingName);
  if (buildingNames.length === 0) return null;

  const names = buildingNames.slice(0, MAX_NAMED_BUILDINGS).join(', ');
  const count = buildingNames.length - MAX_NAMED_BUILDINGS;
  const buildings = count > 0 ? t('settings.deleteAccount.moreBuildings', { names, count }) : names;
  return <Notice message={t('settings.deleteAccount.onlyManager', { buildings })} />;
}
