import axios, { type AxiosAdapter, AxiosError, type AxiosRequestConfig } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import type { CurrentUser } from '@/api/types';

import {
  FakeHttpError,
  type FakeRequest,
  type HttpMethod,
  matchPath,
  type PathParamName,
} from './fakeRequest';

/** A method and a path or path pattern, such as `'PATCH /tasks/:id'`. */
type Endpoint = `${HttpMethod} /${string}`;

interface Route {
  endpoint: Endpoint;
  handleRequest: (request: Omit<FakeRequest, 'user'>, authorization: unknown) => unknown;
}

interface Interceptor {
  endpoint: Endpoint;
  interceptRequest: (handleRequest: () => unknown) => unknown;
}

export interface RecordedRequest {
  serverUrl: string | undefined;
  /** The method and the actual path. */
  endpoint: string;
  query: URLSearchParams;
  body: unknown;
}

function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Routes axios requests to handlers, and lets a test disturb them. */
export class FakeHttp {
  readonly adapter: AxiosAdapter;
  isReachable = true;

  private readonly routes: Route[] = [];
  private readonly interceptors: Interceptor[] = [];
  private readonly requests: RecordedRequest[] = [];

  constructor(private readonly authenticate: (authorization: unknown) => CurrentUser) {
    const mockAdapter = new MockAdapter(axios.create());
    mockAdapter.onAny().reply((config) => this.createResponse(config));
    this.adapter = mockAdapter.adapter();
  }

  /** The handler's result is the response body. Annotate its parameter to type the request body. */
  addRoute<Pattern extends Endpoint, Body = unknown>(
    endpoint: Pattern,
    handler: (request: FakeRequest<Body, PathParamName<Pattern>>) => unknown,
  ): void {
    this.routes.push({
      endpoint,
      handleRequest: (request, authorization) =>
        handler({ ...request, body: request.body as Body, user: this.authenticate(authorization) }),
    });
  }

  addPublicRoute<Body>(endpoint: Endpoint, handler: (body: Body) => unknown): void {
    this.routes.push({ endpoint, handleRequest: ({ body }) => handler(body as Body) });
  }

  getRequests(endpoint: Endpoint): RecordedRequest[] {
    return this.requests.filter((request) => matchPath(endpoint, request.endpoint));
  }

  refuseNextRequest(
    endpoint: Endpoint,
    status: number,
    code: string,
    fields?: Record<string, string>,
  ): void {
    this.interceptNextRequest(endpoint, () =>
      Promise.reject(new FakeHttpError(status, code, fields)),
    );
  }

  /** The next request does not reach the server. */
  dropNextRequest(endpoint: Endpoint): void {
    this.interceptNextRequest(endpoint, () => Promise.reject(createNetworkError()));
  }

  /** The next request is applied, but its response is lost. */
  dropNextResponse(endpoint: Endpoint): void {
    this.interceptNextRequest(endpoint, async (handleRequest) => {
      await handleRequest();
      throw createNetworkError();
    });
  }

  /** Holds the next request until the returned function is called. */
  delayNextRequest(endpoint: Endpoint): () => void {
    let releaseRequest = (): void => {};
    const release = new Promise<void>((resolve) => (releaseRequest = resolve));
    this.interceptNextRequest(endpoint, (handleRequest) => release.then(handleRequest));
    return releaseRequest;
  }

  private interceptNextRequest(
    endpoint: Endpoint,
    interceptRequest: Interceptor['interceptRequest'],
  ): void {
    this.interceptors.push({ endpoint, interceptRequest });
  }

  private async createResponse(config: AxiosRequestConfig): Promise<[number, unknown?]> {
    if (!this.isReachable) {
      throw createNetworkError();
    }
    const request: RecordedRequest = {
      serverUrl: config.baseURL,
      endpoint: `${config.method?.toUpperCase()} ${config.url?.split('?')[0]}`,
      query: new URLSearchParams(axios.getUri(config).split('?')[1]),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    this.requests.push(request);

    const handleRequest = () => this.routeRequest(request, config.headers?.Authorization);
    const index = this.interceptors.findIndex(({ endpoint }) =>
      matchPath(endpoint, request.endpoint),
    );
    const [interceptor] = index === -1 ? [] : this.interceptors.splice(index, 1);
    try {
      const body = await (interceptor
        ? interceptor.interceptRequest(handleRequest)
        : handleRequest());
      return body === undefined ? [204] : [200, body];
    } catch (error) {
      if (error instanceof FakeHttpError) {
        return [error.status, error.body];
      }
      throw error;
    }
  }

  private routeRequest(
    { endpoint, query, body }: RecordedRequest,
    authorization: unknown,
  ): unknown {
    for (const route of this.routes) {
      const params = matchPath(route.endpoint, endpoint);
      if (params) {
        return route.handleRequest({ params, query, body }, authorization);
      }
    }
    console.warn(`FakeHttp has no route for "${endpoint}"`);
    throw new FakeHttpError(501, 'not_implemented');
  }
}
