import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const STYLE = `
  body { margin: 24px; font: 15px system-ui; background: #8e8e93; }
  div { display: flex; gap: 12px; overflow-x: auto; }
  img { height: 320px; border-radius: 8px; }`;

function getScreenName(fileName: string): string {
  return fileName.split('.').slice(0, -3).join('.');
}

function renderSection(screenName: string, fileNames: string[]): string {
  const links = fileNames
    .filter((fileName) => getScreenName(fileName) === screenName)
    .map(encodeURIComponent)
    .map((url) => `<a href="${url}"><img src="${url}" alt="${url}" loading="lazy"></a>`);
  return `<h2>${screenName}</h2><div>${links.join('')}</div>`;
}

/** Writes index.html, with one row of screenshots for each screen. */
export default async function writeIndexPage(): Promise<void> {
  const outputDirectory = String(process.env.SCREENSHOT_DIRECTORY);
  await mkdir(outputDirectory, { recursive: true });
  const fileNames = (await readdir(outputDirectory)).filter((name) => name.endsWith('.png')).sort();
  const sections = [...new Set(fileNames.map(getScreenName))].map((screenName) =>
    renderSection(screenName, fileNames),
  );
  const indexPath = path.join(outputDirectory, 'index.html');
  await writeFile(
    indexPath,
    `<!doctype html><meta charset="utf-8"><title>Sameframe screens</title><style>${STYLE}</style>${sections.join('\n')}`,
  );
  console.log(`${fileNames.length} screenshots: ${indexPath}`);
}
