import axios, { AxiosError } from 'axios';
import { fetch } from 'expo/fetch';

const REFUSAL = Symbol('refusal');

/** Return this from a route to answer with an error. */
export const refusal = (status, body) => ({ [REFUSAL]: status, message: 'Refused', ...body });

/**
 * Answers the app's calls from `routes`, such as `{ 'POST /chat': ({ body }) => events }`.
 * A streamed route returns its events as an array. Any other route is unreachable.
 */
export function scriptBackend(routes) {
  const requests = [];

  async function answer(method, path, sent, headers) {
    const request = { route: `${method.toUpperCase()} ${path}`, body: sent && JSON.parse(sent), headers };
    requests.push(request);
    if (!routes[request.route]) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const body = await routes[request.route](request);
    return { status: body?.[REFUSAL] ?? 200, body };
  }

  axios.defaults.adapter = async (config) => {
    const { status, body } = await answer(config.method, config.url, config.data, config.headers);
    const response = { status, data: JSON.stringify(body), headers: {}, config };
    if (status >= 400) throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };

  fetch.mockImplementation(async (url, init) => {
    const { status, body } = await answer(init.method, new URL(url).pathname, init.body, init.headers);
    const getReader = () => {
      const chunks = body.map((event) => Buffer.from(`data: ${JSON.stringify(event)}\n\n`)).values();
      return { read: async () => chunks.next() };
    };
    return { status, ok: status < 400, text: async () => JSON.stringify(body), body: { getReader } };
  });

  return requests;
}
