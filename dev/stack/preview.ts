import { existsSync, createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { listenOnPort, type HttpService } from './network';
import { EXPO_CLI_PATH, PROJECT_DIRECTORY, runCommand } from './processes';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
};

/** Builds the preview as static files. A page supplies the API address at run time, in `window.KILOPOST_API_URL`. */
export function exportPreview(outputDirectory: string): Promise<void> {
  return runCommand(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    workingDirectory: path.join(PROJECT_DIRECTORY, 'dev/preview'),
    environment: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_HOTLINE: '1146' },
  });
}

/** Serves an exported preview on a free port. A path that names no file is a deep link, and gets the page. */
export function servePreview(directory: string): Promise<HttpService> {
  const server = createServer((request, response) => {
    // URL resolves dot segments, so the path stays inside the directory.
    const requestedPath = path.join(directory, new URL(request.url ?? '/', 'http://localhost').pathname);
    const isFile = existsSync(requestedPath) && statSync(requestedPath).isFile();
    const filePath = isFile ? requestedPath : path.join(directory, 'index.html');
    response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
    createReadStream(filePath).pipe(response);
  });
  return listenOnPort(server, 0);
}
