import createClient, {
  type Client,
  type ClientPathsWithMethod,
  type MaybeOptionalInit,
  type MethodResponse,
} from 'openapi-fetch';

import type { components, paths } from '../../mobile/src/api/schema';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiClient = {
  [M in Method]: <Path extends ClientPathsWithMethod<Client<paths>, M>>(
    path: Path,
    options?: MaybeOptionalInit<paths[Path], M>,
  ) => Promise<MethodResponse<Client<paths>, M, Path>>;
};

/** Creates a typed client whose methods resolve with the response body and reject on an error status. */
export function createApiClient(baseUrl: string, token?: string): ApiClient {
  const client = createClient<paths>({ baseUrl, headers: { Authorization: token && `Bearer ${token}` } });
  client.use({ onResponse: ({ request, response }) => assertSuccess(request.method, response) });

  // ApiClient has checked the arguments; TypeScript cannot relate them to a method that is still generic.
  const bindMethod = (method: Method) => async (path: string, options: unknown) =>
    (await client.request(method, path as never, options as never)).data as never;

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}

export async function assertSuccess(method: string, response: Response): Promise<void> {
  if (!response.ok) {
    throw new Error(`${method} ${response.url} returned ${response.status}: ${await response.text()}`);
  }
}
