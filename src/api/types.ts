import type { components } from './schema.gen';

export type Schemas = components['schemas'];

export type Host = Schemas['Host'];
export type Invite = Schemas['Invite'];
export type Item = Schemas['Item'];
export type Language = Schemas['Language'];
export type ListDetail = Schemas['ListDetail'];
export type ListSummary = Schemas['ListSummary'];
export type MyReservation = Schemas['MyReservation'];
export type Notice = Schemas['Notice'];
export type Occasion = Schemas['Occasion'];
export type Reminder = Schemas['Reminder'];
export type User = Schemas['User'];
