import { expect, type Page } from '@playwright/test';
import { source as axeSource } from 'axe-core';

const SCREENSHOT_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const HIDE_DEV_TAB = '[data-testid="dev-menu-tab"] { display: none !important; }';

/** Waits for transitions to end: axe measures contrast on whatever opacity it finds. */
function waitForStableLayout(page: Page) {
  return page.evaluate(async () => {
    const requiredStableFrames = 8;
    const maxFrames = 120;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; frame < maxFrames && stableFrameCount < requiredStableFrames; frame++) {
      await new Promise(requestAnimationFrame);
      const isAnimating = document.getAnimations().some(({ playState }) => playState === 'running');
      stableFrameCount = isAnimating ? 0 : stableFrameCount + 1;
    }
    observer.disconnect();
  });
}

/** Fails on any serious or critical axe violation. */
async function expectAccessible(page: Page) {
  await waitForStableLayout(page);
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axeSource);
  const violations = await page.evaluate(async () => {
    // The slow `region` rule reports only moderate violations.
    const rules = { region: { enabled: false } };
    const results = await window.axe.run({ resultTypes: ['violations'], rules });
    return results.violations;
  });
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(findings, 'accessibility violations').toEqual([]);
}

/** With SCREENSHOTS=1, saves `screenshots/<name>-390.png` and `-320.png`. Otherwise does nothing. */
async function saveScreenshot(page: Page, name: string) {
  if (!process.env.SCREENSHOTS) return;
  // The link pages have no dev tab, and their Content-Security-Policy refuses an injected style.
  const hasDevTab = (await page.getByTestId('dev-menu-tab').count()) > 0;
  const originalViewport = page.viewportSize();
  for (const viewport of SCREENSHOT_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitForStableLayout(page);
    await page.screenshot({
      path: `screenshots/${name}-${viewport.width}.png`,
      style: hasDevTab ? HIDE_DEV_TAB : undefined,
    });
  }
  if (originalViewport) await page.setViewportSize(originalViewport);
}

export async function checkScreen(page: Page, name: string) {
  await saveScreenshot(page, name);
  await expectAccessible(page);
}
