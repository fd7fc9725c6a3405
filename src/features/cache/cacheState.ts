import type { ListDetail, ListSummary, MyReservation, Notice, Reminder } from '../../api/types';

export interface CacheEntry<Data> {
  data: Data;
  /** Milliseconds since the epoch. */
  fetchedAt: number;
}

export type ListDetailEntries = Record<string, CacheEntry<ListDetail>>;

/** The server data that screens render. It is persisted, so it also opens offline. */
export interface CacheState {
  lists: CacheEntry<ListSummary[]> | null;
  listDetails: ListDetailEntries;
  myReservations: CacheEntry<MyReservation[]> | null;
  notices: Notice[];
  reminders: Reminder[];
  dismissedReminderIds: string[];
}

export const emptyCache: CacheState = {
  lists: null,
  listDetails: {},
  myReservations: null,
  notices: [],
  reminders: [],
  dismissedReminderIds: [],
};
