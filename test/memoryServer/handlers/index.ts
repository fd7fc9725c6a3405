import type { Handlers } from '../operations';
import { accountHandlers } from './account';
import { authHandlers } from './auth';
import { itemHandlers } from './items';
import { linkHandlers } from './links';
import { listHandlers } from './lists';
import { memberHandlers } from './members';
import { reservationHandlers } from './reservations';

/** The type requires a handler for each operation of the OpenAPI file. */
export const handlers: Handlers = {
  ...accountHandlers,
  ...authHandlers,
  ...itemHandlers,
  ...linkHandlers,
  ...listHandlers,
  ...memberHandlers,
  ...reservationHandlers,
};
