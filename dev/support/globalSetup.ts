import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { BINARY_DIRECTORY, DEV_DIRECTORY, PREVIEW_DIRECTORY } from './paths';

const runCommand = promisify(execFile);

function buildServer() {
  const cwd = path.join(DEV_DIRECTORY, '../server');
  return runCommand('go', ['build', '-o', BINARY_DIRECTORY + path.sep, './dev', './cmd/oblo'], { cwd });
}

function exportPreview() {
  // Unminified, so that the stack of a page error names the functions.
  const options = ['--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY];
  return runCommand('npx', ['expo', 'export', ...options], { cwd: DEV_DIRECTORY });
}

export default async function buildAll() {
  if (process.env.SKIP_BUILD) return;
  await Promise.all([buildServer(), exportPreview()]);
}
