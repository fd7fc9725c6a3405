import { randomBytes } from 'node:crypto';
import type { Schemas } from '../../src/api/types';

export type User = Schemas['User'];

export type StoredList = Omit<
  Schemas['ListDetail'],
  'isRevealed' | 'role' | 'ownerName' | 'shareUrl' | 'items'
> & { ownerId: string; shareToken: string };

export type StoredItem = Omit<
  Schemas['Item'],
  | 'position'
  | 'thumbnailUrl'
  | 'addedByGuestName'
  | 'isAddedByMe'
  | 'reservedQty'
  | 'isTaken'
  | 'reservations'
> & { addedBy: string; isAddedByGuest: boolean };

export interface Membership {
  listId: string;
  userId: string;
  role: Schemas['Role'];
  joinedAt: string;
}

/** `userId` is absent once the guest has deleted their account. */
export type StoredReservation = Schemas['Reservation'] & {
  listId: string;
  userId?: string;
  isThanked: boolean;
};

export type StoredInvite = Schemas['Invite'] & { listId: string; isUsed: boolean };
type StoredNotice = Omit<Schemas['Notice'], 'listName'> & { userId: string };

/** The tables of the in-memory server. The order of `items` is their position. */
export class State {
  url = '';
  clockOffsetMs = 0;
  users: User[] = [];
  challenges: { id: string; email: string; code: string }[] = [];
  oauthGrants: { code: string; codeChallenge: string; provider: string }[] = [];
  sessions: { token: string; userId: string; pushToken: string | null }[] = [];
  lists: StoredList[] = [];
  memberships: Membership[] = [];
  invites: StoredInvite[] = [];
  items: StoredItem[] = [];
  reservations: StoredReservation[] = [];
  notices: StoredNotice[] = [];
  /** Keyed by user, list and send time, so that a reminder keeps its id until its date changes. */
  reminderIds = new Map<string, string>();
  sockets = new Set<{
    token: string;
    userId: string;
    send(event: Schemas['LiveEvent']): void;
    close(code: number): void;
  }>();

  /** Returns an ISO timestamp in UTC. Such timestamps sort like the times that they stand for. */
  getNow(): string {
    return new Date(Date.now() + this.clockOffsetMs).toISOString();
  }
}

export function generateToken(): string {
  return randomBytes(16).toString('base64url').slice(0, 21);
}

/** Applies a PATCH body to `row`. `null` clears a field. */
export function applyChanges<Row extends object>(
  row: Row,
  changes: { [Key in keyof Row]?: Row[Key] | null },
): Row {
  const entries = Object.entries(changes).map(([key, value]) => [key, value ?? undefined]);
  return Object.assign(row, Object.fromEntries(entries));
}
