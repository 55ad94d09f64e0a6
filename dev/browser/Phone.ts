import type {Locator, Page} from '@playwright/test';
import type {} from '../preview/Preview';
import {PHONE_VIEWPORT} from './browserConfig';

const SCREENSHOT_VIEWPORTS = [PHONE_VIEWPORT, {width: 360, height: 640}];
const ANIMATION_SETTLE_MS = 400;

interface LaunchOptions {
  /** Without it, every request to the server fails. */
  serverUrl?: string;
  /** The phone's time at launch. The default is the real time. */
  now?: Date;
}

/** The preview's phone page, driven as a user drives the app. */
export class Phone {
  /** Console errors, warnings and uncaught exceptions. */
  readonly problems: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', error => this.problems.push(String(error.stack)));
    page.on('console', message => {
      const isProblem = ['error', 'warning'].includes(message.type());
      // Chromium also logs refused requests, which the app handles.
      const isNetworkLog =
        /^(Failed to load resource|WebSocket connection)/.test(message.text());
      if (isProblem && !isNetworkLog) {
        this.problems.push(message.text());
      }
    });
  }

  async launch({serverUrl, now}: LaunchOptions = {}): Promise<void> {
    const previewUrl = String(process.env.PREVIEW_URL);
    const url = new URL('phone.html', previewUrl);
    url.searchParams.set('server', serverUrl ?? `${previewUrl}no-server`);
    if (now) {
      url.searchParams.set('offsetMs', String(now.getTime() - Date.now()));
    }
    await this.page.goto(url.href);
  }

  async launchAsGuest(options?: LaunchOptions): Promise<void> {
    await this.launch(options);
    await this.tap('Continue as guest');
    await this.getControl('Home').waitFor();
  }

  /** A string matches the whole accessible name. */
  getControl(name: string | RegExp): Locator {
    const options = {name, exact: true};
    return (['tab', 'switch', 'radio', 'checkbox'] as const)
      .reduce(
        (locator, role) => locator.or(this.page.getByRole(role, options)),
        this.page.getByRole('button', options),
      )
      .last();
  }

  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, {exact: true})
      .filter({visible: true})
      .last();
  }

  tap(name: string | RegExp): Promise<void> {
    return this.getControl(name).click();
  }

  fill(label: string, text: string): Promise<void> {
    return this.page
      .getByRole('textbox', {name: label, exact: true})
      .last()
      .fill(text);
  }

  /** Moves the app's and the simulator's clock ahead. */
  skip(durationMs: number): Promise<void> {
    return this.page.evaluate(ms => window.preview.clock.skip(ms), durationMs);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate(
      value => window.preview.standIns.network.setOnline(value),
      isOnline,
    );
  }

  /**
   * Saves out/screenshots/<scheme>-<width>/<name>.png for each scheme and size.
   * `scrollTarget` is scrolled to the centre of the viewport at each size.
   */
  async capture(name: string, scrollTarget?: Locator): Promise<void> {
    // A phone has no hover state.
    await this.page.mouse.move(0, 0);
    await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
    for (const viewport of SCREENSHOT_VIEWPORTS) {
      await this.page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark'] as const) {
        await this.page.emulateMedia({colorScheme});
        await this.waitForRender();
        await scrollTarget?.evaluate(element =>
          element.scrollIntoView({block: 'center'}),
        );
        await this.page.screenshot({
          path: `out/screenshots/${colorScheme}-${viewport.width}/${name}.png`,
        });
      }
    }
    await this.page.setViewportSize(PHONE_VIEWPORT);
    await this.page.emulateMedia({colorScheme: 'light'});
  }

  /** A resize renders twice: for the window's size, then for the measured layouts. */
  private async waitForRender(): Promise<void> {
    await this.page.evaluate(async timeout => {
      for (let pass = 0; pass < 2; pass++) {
        await new Promise(resolve => requestAnimationFrame(resolve));
        await new Promise(resolve => requestIdleCallback(resolve, {timeout}));
      }
    }, ANIMATION_SETTLE_MS);
  }
}
