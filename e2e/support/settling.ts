import type { Page } from '@playwright/test';

const IDLE_FRAME_COUNT = 12;

/** A skeleton or a recording timer never stops changing, so the wait is bounded. */
const MAX_FRAME_COUNT = 120;

/** Waits for fonts, images and transitions: until several frames in a row change nothing. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ({ requiredIdleCount, maxFrameCount }) => {
      let idleCount = 0;
      const observer = new MutationObserver(() => (idleCount = 0));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      await document.fonts.ready;
      for (let index = 0; index < maxFrameCount && idleCount < requiredIdleCount; index++) {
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
        idleCount = isLoading || isAnimating ? 0 : idleCount + 1;
      }
      observer.disconnect();
    },
    { requiredIdleCount: IDLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT },
  );
}
