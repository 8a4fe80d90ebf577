import type { ApplianceType, Room, Schema } from '../api/types';
import { translate } from '../locales';

const DEFAULT_TIMER_MINUTES = 60;

/** Proposes 'Washer', then 'Washer 2'. An appliance of type `other` has no obvious name. */
export function proposeApplianceName(room: Room, type: ApplianceType): string {
  if (type === 'other') return '';
  const typeName = translate(`manage.appliances.types.${type}`);
  const sameTypeCount = room.appliances.filter((appliance) => appliance.type === type).length;
  return sameTypeCount === 0 ? typeName : `${typeName} ${sameTypeCount + 1}`;
}

/** Proposes a dryer for a room that has only washers, and otherwise a washer. */
export function proposeAppliance(room: Room): Schema['ApplianceInput'] {
  const hasOnlyWashers = room.appliances.length > 0 && room.appliances.every(({ type }) => type === 'washer');
  const type = hasOnlyWashers ? 'dryer' : 'washer';
  return { type, name: proposeApplianceName(room, type), defaultTimerMin: DEFAULT_TIMER_MINUTES };
}
