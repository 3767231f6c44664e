import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '../../src/sync/httpClient';

interface InterceptedRequest {
  config: InternalAxiosRequestConfig;
  /** For example `PUT /media/<id> 2`, where 2 is the part. */
  description: string;
  /** Sends the request to the server. */
  send(): Promise<AxiosResponse>;
}

type Interceptor = (request: InterceptedRequest) => Promise<AxiosResponse>;

const defaultAdapter = httpClient.defaults.adapter;

export function stopIntercepting(): void {
  httpClient.defaults.adapter = defaultAdapter;
}

afterEach(stopIntercepting);

/** Routes the app's requests through `interceptor`, and returns the growing list of them. */
export function interceptRequests(interceptor: Interceptor = ({ send }) => send()): string[] {
  const descriptions: string[] = [];
  httpClient.defaults.adapter = (config) => {
    const description =
      `${config.method?.toUpperCase()} ${config.url} ${config.params?.part ?? ''}`.trim();
    descriptions.push(description);
    return interceptor({
      config,
      description,
      send: () => axios.getAdapter(defaultAdapter)(config),
    });
  };
  return descriptions;
}

/** Intercepts the first request with this description, and sends all others. */
export function interceptOnce(expectedDescription: string, interceptor: Interceptor): string[] {
  let hasMatched = false;
  return interceptRequests((request) => {
    if (hasMatched || request.description !== expectedDescription) return request.send();
    hasMatched = true;
    return interceptor(request);
  });
}

export async function cutConnection(): Promise<never> {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export async function respondWithStatus(
  { config }: InterceptedRequest,
  status: number,
  headers = {},
): Promise<never> {
  const response = { status, statusText: '', headers, config, data: '' };
  throw new AxiosError(
    `Request failed with status code ${status}`,
    undefined,
    config,
    undefined,
    response,
  );
}

/** Withholds the response to one request until `release` is called. The server does process it. */
export function holdResponse(description: string): { arrival: Promise<void>; release: () => void } {
  let release = () => {};
  const releasing = new Promise<void>((resolve) => (release = resolve));
  const arrival = new Promise<void>((resolve) => {
    interceptOnce(description, async ({ send }) => {
      const response = await send();
      resolve();
      await releasing;
      return response;
    });
  });
  return { arrival, release };
}
