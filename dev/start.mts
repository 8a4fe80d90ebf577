// `npm run dev`: starts the dev server, the browser preview and Metro for phones, and stops them together.
import { concurrently } from 'concurrently';

import { PREVIEW_PORT, PREVIEW_URL, TEST_LOGINS } from './src/previewSettings';

const METRO_PORT = 8081;

// Expo's dev server calls Promise.withResolvers on every reload, and Node 20 lacks it.
const metroEnvironment = {
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require promise.withresolvers/auto`,
};

console.log(`
  Preview      ${PREVIEW_URL}
  API          http://localhost:${process.env.PORT}
  Phone        scan the QR code below (Metro, port ${METRO_PORT})
  Test logins  ${TEST_LOGINS.map((login) => login.email).join(', ')}
               Their sign-in codes appear in this terminal.
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'go run ./dev', cwd: 'server' },
    {
      name: 'preview',
      command: `expo start --localhost --port ${PREVIEW_PORT}`,
      cwd: 'dev',
      env: { ...metroEnvironment, EXPO_PUBLIC_SERVER_PORT: process.env.PORT },
    },
    // `raw` hands Metro the terminal, which its QR code and key commands need.
    {
      name: 'metro',
      command: `expo start --port ${METRO_PORT}`,
      cwd: 'mobile',
      env: metroEnvironment,
      raw: true,
    },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

result.catch(() => {
  process.exitCode = 1;
});
