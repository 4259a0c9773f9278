import assert from 'node:assert/strict';
import { endpoints, problemSchema, type EndpointName } from '@voter/contract';

export interface CallOptions {
  params?: Record<string, string>;
  query?: Record<string, string>;
  /** Sent as JSON, unless it is a `FormData`. */
  body?: unknown;
  idempotencyKey?: string;
  headers?: Record<string, string>;
}

/** Gives a `call` function that goes over real HTTP and checks each response against the contract. */
export function createCaller(serviceUrl: string, accessToken?: string) {
  return async function call(name: EndpointName, options: CallOptions = {}) {
    const { params = {}, query, body, idempotencyKey } = options;
    const [method, pattern] = name.split(' ');
    const url = new URL(
      pattern.replace(/:(\w+)/g, (_match, key) => params[key]),
      serviceUrl,
    );
    url.search = new URLSearchParams(query).toString();

    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...options.headers,
      },
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await readBody(name, response),
    };
  };
}

async function readBody(name: EndpointName, response: Response) {
  const schema = response.ok ? endpoints[name].response : problemSchema;
  if (!schema) return Buffer.from(await response.arrayBuffer());

  const body = await response.json();
  // Parsing drops unknown keys, so this also fails on a field that the contract does not have.
  assert.deepEqual(body, schema.parse(body));
  return body;
}
