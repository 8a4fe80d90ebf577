import type { Schema } from '../api/types';

export const SETUP_STEPS = ['room', 'appliances', 'invitation'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

export function isStepDone(building: Schema['Building'], step: SetupStep): boolean {
  switch (step) {
    case 'room':
      return building.roomCount > 0;
    case 'appliances':
      return building.applianceCount > 0;
    case 'invitation':
      return building.activeInvitationCount > 0 || building.memberCount > 1;
  }
}

/** Returns `undefined` once tenants can join and book. A room needs no appliance for that. */
export function getNextSetupStep(building: Schema['Building']): SetupStep | undefined {
  if (isStepDone(building, 'room') && isStepDone(building, 'invitation')) return undefined;
  return SETUP_STEPS.find((step) => !isStepDone(building, step));
}
