import type { IncomingContent } from '../../src/device/types';
import { createEmitter } from './emitter';

/** Stands in for the other apps that open links in Wishbow or share text with it. */
export class FakeIncomingContent implements IncomingContent {
  private readonly links = createEmitter<string>();
  private readonly shares = createEmitter<string>();

  subscribeToLinks = this.links.subscribe;
  subscribeToShares = this.shares.subscribe;
  openLink = this.links.emit;
  shareText = this.shares.emit;
}
