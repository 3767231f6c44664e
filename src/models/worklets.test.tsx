import fs from 'node:fs';
import path from 'node:path';

/** What the worklets Babel plugin attaches to a function. Jest's Node project does not run it. */
interface Worklet {
  __closure: Record<string, unknown>;
}

const WORKLET_FILE_NAMES = fs
  .readdirSync(__dirname)
  .filter((fileName) => !fileName.includes('.test.'))
  .filter((fileName) => /'worklet';/.test(fs.readFileSync(path.join(__dirname, fileName), 'utf8')));

function isWorklet(value: unknown): value is Worklet {
  return typeof value === 'function' && '__workletHash' in value;
}

/** Returns the captured names that throw on the UI thread: ordinary functions and late definitions. */
function listUnusableCaptures(name: string, worklet: Worklet): string[] {
  return Object.entries(worklet.__closure).flatMap(([capturedName, value]) => {
    const capturePath = `${name} > ${capturedName}`;
    if (isWorklet(value)) return listUnusableCaptures(capturePath, value);
    return value === undefined || typeof value === 'function' ? [capturePath] : [];
  });
}

it.each(WORKLET_FILE_NAMES)('the worklets of %s capture only worklets and data', (fileName) => {
  const worklets = Object.entries(jest.requireActual<object>(`./${fileName}`)).filter(([, value]) =>
    isWorklet(value),
  );

  expect(worklets).not.toHaveLength(0);
  expect(worklets.flatMap(([name, worklet]) => listUnusableCaptures(name, worklet))).toEqual([]);
});
