import { useState } from 'react';

import { createApiClient } from './apiClient';
import { DevServerClient } from './devServerClient';
import { TEST_LOGINS, TOKEN_STORAGE_KEY } from './previewSettings';
import { serverUrl } from './serverUrl';

// Browsers refuse to frame a page under its own URL.
const FRAME_URL = `/phone${window.location.search}`;

function isTokenValid(token: string): Promise<boolean> {
  return createApiClient(serverUrl, token)
    .get('/me')
    .then(
      () => true,
      () => false,
    );
}

/** Reuses this tab's last token for `email`, because the server mails only 5 sign-in codes an hour. */
async function getToken(email: string): Promise<string> {
  const cachedToken = sessionStorage.getItem(email);
  if (cachedToken && (await isTokenValid(cachedToken))) return cachedToken;

  const { token } = await new DevServerClient(serverUrl).signIn(email, 'en');
  sessionStorage.setItem(email, token);
  return token;
}

/** Shows the app in a phone-sized frame, beside the test logins. */
export function DesktopPreview() {
  const [launchCount, setLaunchCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();

  function reinstallApp(token?: string) {
    localStorage.clear();
    if (token) localStorage.setItem(TOKEN_STORAGE_KEY, token);
    setErrorMessage(undefined);
    setLaunchCount((count) => count + 1);
  }

  function signIn(email: string) {
    getToken(email).then(reinstallApp, (error: Error) =>
      setErrorMessage(`Sign-in at ${serverUrl} failed: ${error.message}`),
    );
  }

  return (
    <main className="desktop">
      <iframe key={launchCount} title="Oblo" src={FRAME_URL} />
      <aside>
        <h1>Test logins</h1>
        <p>Each one starts the app as on a new phone.</p>
        {TEST_LOGINS.map(({ title, email }) => (
          <button key={email} onClick={() => signIn(email)}>
            <strong>{title}</strong> {email}
          </button>
        ))}
        <button onClick={() => reinstallApp()}>
          <strong>Signed out</strong> Codes appear in the terminal
        </button>
        {errorMessage && <p role="alert">{errorMessage}</p>}
      </aside>
    </main>
  );
}
