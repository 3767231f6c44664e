import { createViewCapturer } from '../../src/platform/expo/viewCapturer';
import type { ViewCapturer } from '../../src/platform/types';
import type { BrowserFileStore } from './files';

/** Loads `uri` into `image` without reporting a second load to the component that owns it. */
function replaceSource(image: HTMLImageElement, uri: string): Promise<void> {
  return new Promise((resolve) => {
    function interceptLoad(event: Event): void {
      event.stopImmediatePropagation();
      resolve();
    }
    image.addEventListener('load', interceptLoad, { capture: true, once: true });
    image.addEventListener('error', () => resolve(), { once: true });
    image.src = uri;
  });
}

/** Returns the function that restores the original source. */
async function switchToBlobUrl(image: HTMLImageElement): Promise<() => Promise<void>> {
  const fileUri = image.src;
  const blobUrl = URL.createObjectURL(await (await fetch(fileUri)).blob());
  await replaceSource(image, blobUrl);
  return async () => {
    if (image.isConnected && image.src === blobUrl) {
      await replaceSource(image, fileUri);
    }
    URL.revokeObjectURL(blobUrl);
  };
}

/**
 * html2canvas finds a font's baseline with an inline image, which Tailwind's reset makes a block.
 * All captured text would then sit too low.
 */
function restoreBaselineProbe(): void {
  const style = document.createElement('style');
  style.textContent = 'body > div > span + img { display: inline; }';
  document.head.append(style);
}

/**
 * view-shot draws a copy of the page in a frame that the file service worker does not control, so
 * the photos of a view are blob URLs while it is captured.
 */
export function createBrowserViewCapturer(files: BrowserFileStore): ViewCapturer {
  restoreBaselineProbe();
  const capturer = createViewCapturer(files, () => crypto.randomUUID());
  return {
    async captureView(view, format) {
      const element: unknown = view.current;
      const images = element instanceof Element ? [...element.querySelectorAll('img')] : [];
      const fileImages = images.filter((image) => image.src.startsWith(files.getUri('')));
      const restorers = await Promise.all(fileImages.map(switchToBlobUrl));
      try {
        return await capturer.captureView(view, format);
      } finally {
        await Promise.all(restorers.map((restoreSource) => restoreSource()));
      }
    },
  };
}
