import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import {
  createNativeError,
  createNativeFilesStub,
  runPromptUntracked,
} from '../../../test/platform/adapterStubs';
import { mockAppState } from '../../../test/platform/mockAppState';
import { createLifecycle } from './lifecycle';
import { createPrinter } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const files = createNativeFilesStub();
const printer = createPrinter(files, runPromptUntracked);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('renders at the page size and moves the PDF out of the cache', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'cache/a.pdf', numberOfPages: 1 });

  await printer.renderPdf('<p>', { width: 842, height: 595 });

  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', width: 842, height: 595 });
  expect(files.adoptFile).toHaveBeenCalledWith('cache/a.pdf', 'pdf');
});

if (Platform.OS === 'ios') {
  it('resolves when the user closes the dialog without printing', async () => {
    jest.mocked(printAsync).mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

    await expect(printer.printHtml('<p>')).resolves.toBeUndefined();
  });
} else {
  it('counts a dialog that opens after printAsync has resolved as a system prompt', async () => {
    const setAppState = mockAppState();
    const { lifecycle, trackPrompt } = createLifecycle();
    const printing = createPrinter(files, trackPrompt).printHtml('<p>');
    await jest.advanceTimersByTimeAsync(500);

    setAppState('background');
    await printing;

    expect(lifecycle.isSystemPromptOpen()).toBe(true);
  });
}
