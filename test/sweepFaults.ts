import { closeLibrary } from '../src/services/openLibrary';
import { createTestContext, relaunchApp, type TestContext } from './createTestContext';
import { createNodePlatform } from './platform/createNodePlatform';
import { withFaults, type FaultKind } from './platform/withFaults';

interface Sweep<State> {
  prepareLibrary: (context: TestContext) => Promise<State>;
  runOperation: (context: TestContext, state: State) => Promise<unknown>;
  /** Runs after a relaunch. `hasSucceeded` tells whether the operation resolved. */
  verifyLibrary: (context: TestContext, state: State, hasSucceeded: boolean) => Promise<void>;
}

/** Runs an operation once for each of its file and database calls, with a fault at that call. */
export async function sweepFaults<State>(kind: FaultKind, sweep: Sweep<State>): Promise<void> {
  for (let callNumber = 1, hasFaultOccurred = true; hasFaultOccurred; callNumber++) {
    const platform = withFaults(createNodePlatform());
    const context = await createTestContext(platform);
    const state = await sweep.prepareLibrary(context);

    platform.faults.injectFault(kind, callNumber);
    const [outcome] = await Promise.allSettled([sweep.runOperation(context, state)]);
    await context.thumbnailMutex.waitForUnlock();
    hasFaultOccurred = platform.faults.hasFaultOccurred();

    const relaunchedContext = await relaunchApp(context);
    await sweep.verifyLibrary(relaunchedContext, state, outcome.status === 'fulfilled');
    await closeLibrary(relaunchedContext);
  }
}
