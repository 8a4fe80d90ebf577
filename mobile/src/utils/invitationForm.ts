import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import type { Schema } from '../api/types';
import { getServerTime } from '../context/serverClock';
import { addLocalDays, getLocalDate } from './calendar';

export type InvitationValues = { role: Schema['Role']; maxUses: string; validDays: number };

/** A tenant code serves a whole house. A manager code grants every right, so it is single-use and short-lived. */
export function getProposedInvitation(role: Schema['Role']): InvitationValues {
  return role === 'tenant' ? { role, maxUses: '20', validDays: 30 } : { role, maxUses: '1', validDays: 7 };
}

/** A code works through the whole of its last day in the building's `timezone`. */
export function getExpiryInstant(validDays: number, timezone: string): string {
  const lastDate = addLocalDays(getLocalDate(getServerTime(), timezone), validDays);
  return fromZonedTime(`${lastDate}T23:59:59`, timezone).toISOString();
}
