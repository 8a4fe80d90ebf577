import type { AxiosRequestConfig } from 'axios';

import { httpClient } from './httpClient';
import type { paths } from './schema';

type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type BodyOption<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Body } ? Body : FormData }
  : { body?: never };

type RequestOptions<Operation> = (Operation extends { parameters: infer Declared } ? Declared : never) &
  BodyOption<Operation> &
  Pick<AxiosRequestConfig, 'timeout' | 'responseType'>;

type ResponseBody<Operation> = Operation extends {
  responses: { 200: { content: infer Content } } | { 201: { content: infer Content } };
}
  ? Content extends { 'application/json': infer Body }
    ? Body
    : Blob
  : void;

type UntypedOptions = { path?: { id: string }; query?: object; body?: unknown } & AxiosRequestConfig;

/**
 * Sends one operation of the OpenAPI file. Method, path, parameters, body and response are typed by it.
 * Rejects with an `ApiError`.
 */
export async function sendRequest<Method extends HttpMethod, Path extends PathWith<Method>>(
  method: Method,
  pathTemplate: Path,
  options: RequestOptions<paths[Path][Method]>,
): Promise<ResponseBody<paths[Path][Method]>> {
  const { path, query, body, ...config } = options as UntypedOptions;
  const url = path ? pathTemplate.replace('{id}', encodeURIComponent(path.id)) : pathTemplate;
  const response = await httpClient.request<ResponseBody<paths[Path][Method]>>({
    ...config,
    method,
    url,
    params: query,
    data: body,
  });
  return response.data;
}
