import type {Browser, BrowserContext} from '@playwright/test';

import {type AppOptions, openPage, startingState} from './app';
import {LIGHT_PHONE} from './browser';

/**
 * Browser profiles that one test hands on to the next. Each keeps a page open on the server, so that
 * its renderer lives on with the app compiled, which is much of what a short test costs.
 */
export class Profiles {
  private readonly idle: BrowserContext[] = [];

  constructor(
    private readonly browser: Browser,
    readonly url: string,
  ) {}

  async openApp(options: Pick<AppOptions, 'as' | 'at' | 'prepare'>) {
    const context = this.idle.pop() ?? (await this.create());
    const {localStorage: items, permissions} = await startingState(this.url, options);
    await context.grantPermissions(permissions);
    await context.pages()[0]!.evaluate(items => {
      for (const {name, value} of items) localStorage.setItem(name, value);
    }, items);
    return openPage(context, this.url, options);
  }

  async giveBack(context: BrowserContext) {
    const [keeper, ...pages] = context.pages();
    await Promise.all(pages.map(page => page.close()));
    // A fake clock belongs to the profile, and cannot be taken out again.
    const hasRealClock = await keeper!.evaluate(() => `${Date}`.includes('[native code]'));
    if (!hasRealClock) return context.close();
    const devTools = await context.newCDPSession(keeper!);
    await devTools.send('Storage.clearDataForOrigin', {origin: this.url, storageTypes: 'all'});
    await devTools.detach();
    await context.clearPermissions();
    await context.setGeolocation(null);
    await context.setOffline(false);
    this.idle.push(context);
  }

  private async create() {
    const context = await this.browser.newContext(LIGHT_PHONE);
    const keeper = await context.newPage();
    await keeper.goto(`${this.url}/health`);
    return context;
  }
}
