import {test, type Page} from '@playwright/test';

const TRANSITION_DURATION_MS = 900;

/** Only the phone size is committed; the docs display it. */
const DEVICES = {
  phone: {
    width: 390,
    height: 844,
    top: 47,
    bottom: 34,
    directory: 'docs/screenshots',
  },
  small: {
    width: 320,
    height: 568,
    top: 20,
    bottom: 0,
    directory: 'build/screenshots/small',
  },
  tablet: {
    width: 820,
    height: 1180,
    top: 24,
    bottom: 20,
    directory: 'build/screenshots/tablet',
  },
};

export type CaptureScreen = (name: string) => Promise<void>;

/** Declares one test per device size. */
export function captureOnEachDevice(
  title: string,
  visitScreens: (page: Page, captureScreen: CaptureScreen) => Promise<void>,
) {
  for (const [
    deviceName,
    {width, height, top, bottom, directory},
  ] of Object.entries(DEVICES)) {
    test(`${title} (${deviceName})`, async ({page, context}) => {
      await page.setViewportSize({width, height});
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: {top, bottom},
      });

      await visitScreens(page, async name => {
        await page.waitForTimeout(TRANSITION_DURATION_MS);
        await page.screenshot({path: `${directory}/${name}.jpg`, quality: 80});
      });
    });
  }
}
