import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { ApiError } from '../src/api/apiError';
import { httpClient } from '../src/api/httpClient';
import { buildRoom, buildUser } from './fixtures';

export type FakeRequest = {
  route: string;
  query: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
};

/** A response body, an `ApiError`, or a function that returns either. */
type Reply = ((request: FakeRequest) => unknown) | object | null;

/** Replies by method and path, such as 'POST /bookings/booking-1/checkin'. */
export type Routes = Record<string, Reply>;

const EMPTY_LIST = { items: [] };

function createDefaultRoutes(): Routes {
  return {
    'GET /readyz': null,
    'GET /me': buildUser(),
    'PUT /me/push-token': null,
    'GET /bookings': EMPTY_LIST,
    'GET /wait-alerts': EMPTY_LIST,
    'GET /fixed-requests': EMPTY_LIST,
    'GET /faults': EMPTY_LIST,
    'GET /faq': EMPTY_LIST,
    'GET /rooms/room-1': buildRoom(),
  };
}

/** The reply to a request that reaches the server and whose answer does not reach the app. */
export function loseReply(): never {
  throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
}

/** Answers the app's real HTTP client in place of the network. */
class FakeServer {
  private routes: Routes = {};
  private requests: FakeRequest[] = [];
  isReachable = true;
  clockOffsetMs = 0;

  reset() {
    this.routes = createDefaultRoutes();
    this.requests = [];
    this.isReachable = true;
    this.clockOffsetMs = 0;
    httpClient.defaults.adapter = (config) => this.answerRequest(config);
  }

  setRoutes(routes: Routes) {
    Object.assign(this.routes, routes);
  }

  getRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  private async answerRequest(config: InternalAxiosRequestConfig) {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);

    const reply = this.routes[request.route];
    const isDeclared = request.route in this.routes;
    const declaredResult = typeof reply === 'function' ? await reply(request) : reply;
    const result = isDeclared
      ? declaredResult
      : new ApiError('not_found', `no fake route for ${request.route}`);
    const headers = { 'server-time': new Date(Date.now() + this.clockOffsetMs).toISOString() };
    if (!(result instanceof ApiError))
      return { status: 200, statusText: 'OK', headers, config, data: result };

    const data = { code: result.code, message: result.message, details: result.details };
    const response = { status: 400, statusText: 'Bad Request', headers, config, data };
    throw new AxiosError(result.message, AxiosError.ERR_BAD_REQUEST, config, undefined, response);
  }
}

export const fakeServer = new FakeServer();
