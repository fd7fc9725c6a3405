import type { Server } from 'node:http';
import { WebSocketServer } from 'ws';
import type { Schemas } from '../../src/api/types';
import type { Access } from './access';
import { buildReminders } from './accountViews';
import type { Membership, State } from './state';

const SESSION_ENDED_CLOSE_CODE = 4401;

export function attachLiveSockets(server: Server, state: State) {
  const socketServer = new WebSocketServer({ noServer: true });
  server.on('upgrade', (request, connection, head) => {
    const token = request.headers['sec-websocket-protocol']?.split(',')[1]?.trim();
    const session = state.sessions.find(row => row.token === token);
    if (!session) {
      connection.end('HTTP/1.1 401 Unauthorized\r\n\r\n');
      return;
    }
    socketServer.handleUpgrade(request, connection, head, socket => {
      const entry = {
        token: session.token,
        userId: session.userId,
        send: (event: Schemas['LiveEvent']) => socket.send(JSON.stringify(event)),
        close: (code: number) => socket.close(code),
      };
      state.sockets.add(entry);
      socket.on('close', () => state.sockets.delete(entry));
    });
  });
  return { terminateSockets: () => socketServer.clients.forEach(socket => socket.terminate()) };
}

export function publishEvent(state: State, type: Schemas['LiveEventType'], members: Membership[]) {
  for (const socket of state.sockets) {
    members
      .filter(({ userId }) => userId === socket.userId)
      .forEach(({ listId }) => socket.send({ type, listId }));
  }
}

export function publishListChanged({ state, list }: Pick<Access, 'state' | 'list'>) {
  publishEvent(
    state,
    'list_changed',
    state.memberships.filter(row => row.listId === list.id),
  );
}

export function publishReservationsChanged({ state, list, isRevealed }: Access) {
  const members = state.memberships.filter(
    row => row.listId === list.id && (isRevealed || row.role === 'guest'),
  );
  publishEvent(state, 'reservations_changed', members);
}

export function publishDueReminders(state: State) {
  for (const socket of state.sockets) {
    const user = state.users.find(({ id }) => id === socket.userId);
    if (user && state.sessions.some(row => row.token === socket.token && row.pushToken)) {
      buildReminders(state, user)
        .filter(reminder => reminder.isDue)
        .forEach(reminder =>
          socket.send({ type: 'reminder_due', listId: reminder.listId, reminder }),
        );
    }
  }
}

export function endSessions(
  state: State,
  isEnded: (session: { token: string; userId: string }) => boolean,
) {
  state.sessions = state.sessions.filter(session => !isEnded(session));
  [...state.sockets].filter(isEnded).forEach(socket => socket.close(SESSION_ENDED_CLOSE_CODE));
}
