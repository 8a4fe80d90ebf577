import path from 'node:path';

export const DEV_DIRECTORY = path.join(__dirname, '..');
export const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'output');
export const BINARY_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'bin');
export const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');
export const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');
