import { test } from '@playwright/test';

import { emulateDevice } from './appActions';
import { DEVICES } from './devices';
import { openScreenState, SCREEN_STATES } from './screenStates';

const OUTPUT_DIRECTORY = 'build/screenshots';
// Longer than the CSS transition by which the safe area library detects new insets.
const SETTLE_MILLISECONDS = 250;

// For example, SIZES=390x844,844x390 limits the run to two sizes.
const devices = DEVICES.filter(({ name }) => process.env.SIZES?.includes(name) ?? true);

for (const fontScale of [1, 2]) {
  for (const stateName of Object.keys(SCREEN_STATES)) {
    test(`text${fontScale * 100} ${stateName}`, async ({ page }) => {
      await openScreenState(page, stateName, { fontScale });
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        for (const device of devices) {
          await emulateDevice(page, device);
          await page.waitForTimeout(SETTLE_MILLISECONDS);
          const directoryName = `${device.name}-text${fontScale * 100}`;
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${directoryName}/${stateName}-${colorScheme}.png`,
          });
        }
      }
    });
  }
}
