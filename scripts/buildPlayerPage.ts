// Bundles the camera player and hls.js into one HTML document, which the app imports as a string.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const PLAYER_DIRECTORY = path.join(__dirname, '../src/features/cameras/player');
const SCRIPT_PLACEHOLDER = '<!-- script -->';
// Apache-2.0 requires the notice to travel with the code, and the package's ES module has none.
const LICENSE_NOTICE = '/*! hls.js | Copyright (c) 2017 Dailymotion, (c) 2013-2015 Brightcove | Apache-2.0 */';

const { outputFiles } = buildSync({
  entryPoints: [path.join(PLAYER_DIRECTORY, 'page/main.ts')],
  bundle: true,
  minify: true,
  format: 'iife',
  target: ['chrome80', 'safari15'],
  banner: { js: LICENSE_NOTICE },
  write: false,
});
const script = outputFiles.map((file) => file.text).join('');
const template = readFileSync(path.join(PLAYER_DIRECTORY, 'page/index.html'), 'utf8');
const html = template.split(SCRIPT_PLACEHOLDER).join(`<script>${script}</script>`);

writeFileSync(path.join(PLAYER_DIRECTORY, 'playerPage.generated.json'), JSON.stringify({ html }));
