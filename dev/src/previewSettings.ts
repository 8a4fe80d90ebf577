// Shared by the preview and by the Node scripts that start and test it.

export const PREVIEW_PORT = 8082;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** The query parameter with the dev server's port, so that one export of the preview serves every test. */
export const SERVER_PORT_PARAMETER = 'serverPort';

export const TOKEN_STORAGE_KEY = 'preview.token';

/** The accounts in the dev server's seed data. */
export const TEST_LOGINS = [
  { title: 'Tenant', email: 'tenant@example.com' },
  { title: 'Neighbour', email: 'neighbour@example.com' },
  { title: 'Manager', email: 'manager@example.com' },
];
