import { mockAppState } from '../../../test/platform/mockAppState';
import { createLifecycle } from './lifecycle';

it('reports state changes until the listener unsubscribes', () => {
  const setAppState = mockAppState();
  const listener = jest.fn();
  const unsubscribe = createLifecycle().lifecycle.subscribeToState(listener);

  setAppState('background');
  unsubscribe();
  setAppState('active');

  expect(listener.mock.calls).toEqual([['background']]);
});

it('reports a prompt only while it is open', async () => {
  mockAppState();
  const { lifecycle, trackPrompt } = createLifecycle();

  expect(await trackPrompt(async () => lifecycle.isSystemPromptOpen())).toBe(true);
  expect(lifecycle.isSystemPromptOpen()).toBe(false);
});

it('ends a prompt that rejects', async () => {
  mockAppState();
  const { lifecycle, trackPrompt } = createLifecycle();

  await expect(trackPrompt(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  expect(lifecycle.isSystemPromptOpen()).toBe(false);
});

it('ends a prompt that settles in the background after the app has resumed', async () => {
  const setAppState = mockAppState();
  const { lifecycle, trackPrompt } = createLifecycle();
  const promptFlags: boolean[] = [];
  lifecycle.subscribeToState(() => promptFlags.push(lifecycle.isSystemPromptOpen()));

  await trackPrompt(async () => setAppState('background'));
  setAppState('active');
  setAppState('background');

  expect(promptFlags).toEqual([true, true, false]);
});
