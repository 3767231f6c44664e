import { captureRef } from 'react-native-view-shot';

import { createViewCapturer } from './viewCapturer';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'AQID') }));

const view = { current: null };
const writeBytes = jest.fn();
const capturer = createViewCapturer({ writeBytes }, () => 'uuid');

it('renders in context at the size of the view, without a native temporary file', async () => {
  await capturer.captureView(view, 'png');

  expect(captureRef).toHaveBeenCalledWith(view, {
    format: 'png',
    quality: 0.95,
    result: 'base64',
    useRenderInContext: true,
  });
});

it('writes the decoded image to a temporary path', async () => {
  expect(await capturer.captureView(view, 'jpg')).toBe('tmp/uuid.jpg');
  expect(writeBytes).toHaveBeenCalledWith('tmp/uuid.jpg', Uint8Array.of(1, 2, 3));
});
