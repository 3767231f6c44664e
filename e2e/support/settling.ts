import type { Page } from '@playwright/test';

const QUIET_FRAME_COUNT = 12;

/** A skeleton or a recording timer never stops changing, so the wait is bounded. */
const MAX_FRAME_COUNT = 120;

/** Waits for fonts, images and transitions: until several frames in a row change nothing. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ({ requiredQuietCount, maxFrameCount }) => {
      let quietCount = 0;
      const observer = new MutationObserver(() => (quietCount = 0));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      await document.fonts.ready;
      for (let index = 0; index < maxFrameCount && quietCount < requiredQuietCount; index++) {
        await new Promise(requestAnimationFrame);
        const isLoading = [...document.images].some(
          (image) => !image.complete && image.checkVisibility(),
        );
        const isAnimating = document
          .getAnimations()
          .some(
            ({ playState, effect }) =>
              playState === 'running' && effect?.getTiming().iterations !== Infinity,
          );
        quietCount = isLoading || isAnimating ? 0 : quietCount + 1;
      }
      observer.disconnect();
    },
    { requiredQuietCount: QUIET_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT },
  );
}
