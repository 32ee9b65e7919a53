import {expect} from '@playwright/test';

import {
  REGULAR_PHONE_SIZE,
  SMALL_PHONE_SIZE,
} from '../../dev/preview/phoneSizes.mjs';
import {findAccessibilityViolations} from './accessibility';
import {writeContactSheet} from './contactSheet';

const OUTPUT_DIRECTORY = 'build/screenshots';

// Consecutive variants differ in one property, which halves the re-rendering.
const VARIANTS = [
  {colorScheme: 'light', size: REGULAR_PHONE_SIZE},
  {colorScheme: 'light', size: SMALL_PHONE_SIZE},
  {colorScheme: 'dark', size: SMALL_PHONE_SIZE},
  {colorScheme: 'dark', size: REGULAR_PHONE_SIZE},
];

/** Runs in the page. A spinner never stops mutating the DOM, hence the limit. */
async function waitForStableDom() {
  const requiredStableFrameCount = 4;
  const maxFrameCount = 40;
  let stableFrameCount = 0;

  const observer = new MutationObserver(() => {
    stableFrameCount = 0;
  });
  observer.observe(document.body, {
    attributes: true,
    childList: true,
    subtree: true,
  });
  for (
    let frameCount = 0;
    frameCount < maxFrameCount && stableFrameCount < requiredStableFrameCount;
    frameCount += 1
  ) {
    await new Promise(requestAnimationFrame);
    stableFrameCount += 1;
    // Paper fades backgrounds, so a new theme starts with the old one's colours.
    document
      .getAnimations()
      .filter(animation => animation instanceof window.CSSTransition)
      .forEach(transition => transition.finish());
  }
  observer.disconnect();
}

async function showVariant(page, {colorScheme, size}) {
  await page.emulateMedia({colorScheme});
  await page.setViewportSize(size);
  await page.evaluate(waitForStableDom);
}

/**
 * Saves what `page` shows in each variant, and a sheet with all of them. An axe
 * violation fails the test without ending it.
 */
export async function captureState(page, name) {
  // A phone has no pointer that hovers over the last control pressed.
  await page.mouse.move(0, 0);

  // The screenshots come first, because a toast expires during the analysis.
  const screenshots = [];
  for (const {colorScheme, size} of VARIANTS) {
    await showVariant(page, {colorScheme, size});
    const png = await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.${size.width}.png`,
    });
    screenshots.push({png, size});
  }

  for (const colorScheme of ['dark', 'light']) {
    await showVariant(page, {colorScheme, size: REGULAR_PHONE_SIZE});
    const violations = await findAccessibilityViolations(page);
    expect.soft(violations, `axe on ${name} (${colorScheme})`).toEqual([]);
  }

  await writeContactSheet(
    page,
    screenshots,
    `${OUTPUT_DIRECTORY}/sheets/${name}.png`,
  );
}
