import type { TokenStore } from '../../../mobile/src/device/adapters';
import { TOKEN_STORAGE_KEY } from '../previewSettings';

export const browserTokenStore: TokenStore = {
  load: () => Promise.resolve(localStorage.getItem(TOKEN_STORAGE_KEY)),
  save: (token) => Promise.resolve(localStorage.setItem(TOKEN_STORAGE_KEY, token)),
  clear: () => Promise.resolve(localStorage.removeItem(TOKEN_STORAGE_KEY)),
};
