import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openScreenState, SCREEN_STATES } from './screenStates';

// The states alternate between the themes; the contrast unit test covers each pair in both.
Object.keys(SCREEN_STATES).forEach((stateName, stateIndex) => {
  const colorScheme = stateIndex % 2 === 0 ? 'light' : 'dark';

  test(`${stateName} has no serious axe violation in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openScreenState(page, stateName);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect(seriousViolations).toEqual([]);
  });
});
