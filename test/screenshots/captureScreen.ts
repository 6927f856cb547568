import {test, type Page} from '@playwright/test';

const TRANSITION_DURATION_MS = 900;

/** Only the phone size is committed; the docs link to it. */
const DEVICES = {
  phone: {
    width: 390,
    height: 844,
    insets: {
      portrait: {top: 47, bottom: 34},
      landscape: {left: 47, right: 47, bottom: 21},
    },
    directory: 'docs/screenshots',
  },
  small: {
    width: 320,
    height: 568,
    insets: {portrait: {top: 20}, landscape: {}},
    directory: 'build/screenshots/small',
  },
  tablet: {
    width: 820,
    height: 1180,
    insets: {portrait: {top: 24, bottom: 20}, landscape: {bottom: 20}},
    directory: 'build/screenshots/tablet',
  },
};

type Orientation = 'portrait' | 'landscape';
type CaptureScreen = (name: string, orientation?: Orientation) => Promise<void>;

/** Declares one test per device size. */
export function captureOnEachDevice(
  title: string,
  visitScreens: (page: Page, captureScreen: CaptureScreen) => Promise<void>,
) {
  for (const [deviceName, device] of Object.entries(DEVICES)) {
    test(`${title} (${deviceName})`, async ({page, context}) => {
      const {width, height, insets, directory} = device;
      const session = await context.newCDPSession(page);

      async function setOrientation(orientation: Orientation) {
        await page.setViewportSize(
          orientation === 'portrait'
            ? {width, height}
            : {width: height, height: width},
        );
        await session.send('Emulation.setSafeAreaInsetsOverride', {
          insets: {
            top: 0,
            right: 0,
            bottom: 0,
            left: 0,
            ...insets[orientation],
          },
        });
      }

      await setOrientation('portrait');
      await visitScreens(page, async (name, orientation = 'portrait') => {
        await setOrientation(orientation);
        await page.waitForTimeout(TRANSITION_DURATION_MS);
        await page.screenshot({path: `${directory}/${name}.jpg`, quality: 80});
        await setOrientation('portrait');
      });
    });
  }
}
