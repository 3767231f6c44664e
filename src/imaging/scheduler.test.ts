import type { Task } from './scheduler';
import { runTask } from './scheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('lets a timer run between the slices of a long task', async () => {
  const events: string[] = [];
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  function* runTwoSteps(): Task<string> {
    events.push('first step');
    setTimeout(() => events.push('timer'), 0);
    now += 100;
    yield;
    events.push('second step');
    return 'result';
  }

  const result = runTask(runTwoSteps());
  await jest.runAllTimersAsync();

  expect(await result).toBe('result');
  expect(events).toEqual(['first step', 'timer', 'second step']);
});
