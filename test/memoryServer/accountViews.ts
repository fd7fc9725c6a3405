import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import type { Schemas } from '../../src/api/types';
import { findAccess, findAllAccess, getOwnerName, type Access } from './access';
import { requireVisibleItem } from './listViews';
import type { State, User } from './state';

export function buildMyReservations(state: State, user: User): Schemas['MyReservation'][] {
  return findAllAccess(state, user).flatMap(access =>
    state.reservations
      .filter(row => row.listId === access.list.id && row.userId === user.id)
      .map(({ id, qty, isBought, createdAt, itemId }) => {
        const { title, thumbnailUrl, priceAmount, currency, sourceUrl, isArchived } =
          requireVisibleItem(access, itemId);
        const { name, occasion, eventDate, timeZone } = access.list;
        const ownerName = getOwnerName(state, access.list);
        return {
          id,
          qty,
          isBought,
          createdAt,
          item: { id: itemId, title, thumbnailUrl, priceAmount, currency, sourceUrl, isArchived },
          list: { id: access.list.id, name, occasion, eventDate, timeZone, ownerName },
        };
      }),
  );
}

export function buildNotices(state: State, user: User): Schemas['Notice'][] {
  return state.notices
    .flatMap(({ userId, ...notice }) => {
      const access = userId === user.id && findAccess(state, user, notice.listId);
      return access ? { ...notice, listName: access.list.name } : [];
    })
    .reverse();
}

function formatUtc(time: DateTime): string {
  return time.toJSDate().toISOString();
}

function buildListReminders({ state, user, list }: Access): Schemas['Reminder'][] {
  if (!list.eventDate) {
    return [];
  }
  const eventDay = DateTime.fromISO(list.eventDate, { zone: list.timeZone });
  const getMorningBefore = (days: number) => formatUtc(eventDay.minus({ days }).set({ hour: 9 }));
  const schedule = [
    { kind: 'd14', title: list.name, sendAt: getMorningBefore(14), expiresAt: getMorningBefore(3) },
    { kind: 'd3', title: list.name, sendAt: getMorningBefore(3), expiresAt: formatUtc(eventDay) },
    {
      kind: 'reveal',
      title: 'See who reserved what',
      sendAt: formatUtc(eventDay.plus({ days: 1 })),
      expiresAt: formatUtc(eventDay.plus({ days: 8 })),
    },
  ] as const;

  const now = state.getNow();
  return schedule
    .filter(({ sendAt, expiresAt }) => sendAt > list.createdAt && expiresAt > now)
    .filter(({ kind, sendAt }) => kind !== 'reveal' || sendAt === list.revealAt)
    .map(({ kind, title, sendAt }) => {
      const key = [user.id, list.id, sendAt].join();
      const id = state.reminderIds.get(key) ?? randomUUID();
      state.reminderIds.set(key, id);
      const body = `Reminder ${kind} for ${list.name}`;
      return { id, listId: list.id, kind, sendAt, isDue: sendAt <= now, title, body };
    });
}

export function buildReminders(state: State, user: User): Schemas['Reminder'][] {
  return findAllAccess(state, user)
    .filter(({ isHost }) => isHost && user.remindersEnabled)
    .flatMap(buildListReminders)
    .sort((first, second) => first.sendAt.localeCompare(second.sendAt));
}
