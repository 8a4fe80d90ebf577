import type { components } from './schema';

/** Every schema of the OpenAPI file, by name: `Schema['RoomInput']`. */
export type Schema = components['schemas'];

export type Appliance = Schema['Appliance'];
export type ApplianceType = Schema['ApplianceType'];
export type Booking = Schema['Booking'];
export type ErrorCode = Schema['ErrorCode'];
export type Language = Schema['Language'];
export type Membership = Schema['Membership'];
export type Room = Schema['Room'];
export type Schedule = Schema['Schedule'];
export type Slot = Schema['Slot'];
export type User = Schema['User'];
