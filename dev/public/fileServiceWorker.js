// Serves the files of dev/browser/blobStore.ts at /app-files/<path>. A file's URI is then known
// synchronously, without loading any file at launch.
const URL_PREFIX = '/app-files/';

function promisifyRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function readChunks(path) {
  const database = await promisifyRequest(indexedDB.open('sameframe-files'));
  try {
    const store = database.transaction('chunks').objectStore('chunks');
    return await promisifyRequest(store.getAll(IDBKeyRange.bound([path, 0], [path, Infinity])));
  } finally {
    database.close();
  }
}

async function serveFile(path, rangeHeader) {
  const chunks = await readChunks(path);
  if (chunks.length === 0) {
    return new Response(null, { status: 404 });
  }
  const file = new Blob(chunks);
  const headers = { 'Accept-Ranges': 'bytes', 'Cache-Control': 'no-store' };
  // A video element can seek only through range requests.
  const range = rangeHeader?.match(/^bytes=(\d+)-(\d*)$/);
  if (!range) {
    return new Response(file, { headers });
  }
  const start = Number(range[1]);
  const body = file.slice(start, range[2] ? Number(range[2]) + 1 : file.size);
  const contentRange = `bytes ${start}-${start + body.size - 1}/${file.size}`;
  return new Response(body, {
    status: 206,
    headers: { ...headers, 'Content-Range': contentRange },
  });
}

self.addEventListener('install', () => self.skipWaiting());

// A first visit and a forced reload both start without a controller; the page then asks for one.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(URL_PREFIX)) {
    const path = decodeURIComponent(pathname.slice(URL_PREFIX.length));
    event.respondWith(serveFile(path, event.request.headers.get('Range')));
  }
});
