import type { ServiceContext } from '../src/services/context';
import { closeLibrary, openLibrary } from '../src/services/openLibrary';
import { createNodePlatform } from './platform/createNodePlatform';

type NodePlatform = ReturnType<typeof createNodePlatform>;

export interface TestContext extends ServiceContext {
  platform: NodePlatform;
}

const openContexts = new Set<TestContext>();

afterEach(async () => {
  for (const context of openContexts) {
    await closeLibrary(context);
    context.platform.deleteDirectory();
  }
  openContexts.clear();
});

/** Opens a library on real SQLite in a temporary directory, which is deleted after the test. */
export async function createTestContext(platform = createNodePlatform()): Promise<TestContext> {
  const context = { ...(await openLibrary(platform)), platform };
  openContexts.add(context);
  return context;
}

/** Closes the library and opens it again from the same directory, at the same clock time. */
export async function relaunchApp(context: TestContext): Promise<TestContext> {
  await closeLibrary(context);
  openContexts.delete(context);
  const platform = createNodePlatform({ directory: context.platform.directory });
  platform.clock.setTime(context.platform.clock.getTime());
  return createTestContext(platform);
}
