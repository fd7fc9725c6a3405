import { expect, type Page, type Request } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';
import type { ApiUser } from '../../dev/ApiUser';
import type { Language } from '../../src/api/types';
import { i18n } from '../../src/i18n';
import { closeSheet, getCard, getField, pressButton } from '../e2e/harness/actions';

const STABILITY_INTERVAL_MS = 200;

interface SceneDriverOptions {
  language: Language;
  fontScale: number;
  /** Returns a blank page on which `user` is signed in. */
  createPage(user?: ApiUser): Promise<Page>;
  onCapture(page: Page, name: string): Promise<void>;
}

/** Operates the app by translation keys, so that one scene runs in every language. */
export class SceneDriver {
  page!: Page;
  readonly language: Language;
  readonly t: TFunction;
  private readonly pendingRequests = new Set<Request>();

  constructor(private readonly options: SceneDriverOptions) {
    this.language = options.language;
    this.t = i18n.getFixedT(options.language);
  }

  /** Prepares a phone without starting the app, so that its first requests can be intercepted. */
  async prepare(user?: ApiUser) {
    this.page = await this.options.createPage(user);
    this.page.on('request', request => {
      // Only stand-ins and NetInfo use fetch. They leave bodies unread, which never finish.
      if (request.resourceType() !== 'fetch') {
        this.pendingRequests.add(request);
      }
    });
    this.page.on('requestfinished', request => this.pendingRequests.delete(request));
    this.page.on('requestfailed', request => this.pendingRequests.delete(request));
  }

  async launch(path = '/') {
    this.pendingRequests.clear();
    const { fontScale } = this.options;
    await this.page.goto(fontScale === 1 ? path : `${path}?fontScale=${fontScale}`);
    await this.page.locator('#splash').waitFor({ state: 'detached' });
  }

  async open(user?: ApiUser, path?: string) {
    await this.prepare(user);
    await this.launch(path);
  }

  /** Also matches a name that continues with a colon and an item's title, or with a subtitle. */
  async press(key: ParseKeys) {
    await this.page
      .getByRole('button', { name: this.t(key) })
      .first()
      .click();
  }

  async pressInSheet(key: ParseKeys) {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: this.t(key) })
      .click();
  }

  closeSheet() {
    return closeSheet(this.page);
  }

  goBack() {
    return pressButton(this.page, this.t('common.back'));
  }

  async choose(key: ParseKeys) {
    await this.page.getByRole('radio', { name: this.t(key) }).click();
  }

  async toggle(key: ParseKeys) {
    await this.page
      .getByRole('checkbox', { name: this.t(key) })
      .first()
      .click();
  }

  /** A notice above a list's card has the same title, so the last match is the card. */
  async openCard(title: string) {
    await this.waitUntilStable();
    await getCard(this.page, title).last().click();
  }

  async fill(key: ParseKeys, text: string) {
    await getField(this.page, this.t(key)).fill(text);
  }

  async shareText(text: string) {
    await this.page.evaluate(value => window.previewDevice.incomingContent.shareText(value), text);
  }

  /** Leaves the requests for `url` unanswered. */
  async stallRequests(url: string) {
    await this.page.route(url, route => {
      this.pendingRequests.delete(route.request());
    });
  }

  async failRequests(url: string) {
    await this.page.route(url, route =>
      route.fulfill({
        status: 500,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { code: 'internal_error', message: 'Simulated failure' },
      }),
    );
  }

  async goOffline() {
    await this.waitUntilStable();
    await this.page.context().setOffline(true);
    await this.page.getByRole('status').getByText(this.t('offline.label')).waitFor();
  }

  async goOnline() {
    await this.page.context().setOffline(false);
    await this.page
      .getByRole('status')
      .getByText(this.t('offline.label'))
      .waitFor({ state: 'hidden' });
  }

  /** Marks the current state as one to photograph or to check. */
  async capture(name: string) {
    await this.waitUntilStable();
    await this.options.onCapture(this.page, name);
  }

  /** Waits until no request is pending and the document has stopped changing. */
  async waitUntilStable() {
    let previousHtml = '';
    await expect
      .poll(
        async () => {
          const html = await this.page.locator('body').innerHTML();
          const isUnchanged = html === previousHtml;
          previousHtml = html;
          return isUnchanged && this.pendingRequests.size === 0;
        },
        { intervals: [STABILITY_INTERVAL_MS] },
      )
      .toBe(true);
  }
}
