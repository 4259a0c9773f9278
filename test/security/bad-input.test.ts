import { endpoints, problemSchema } from '@voter/contract';
import { describe, expect, test } from 'vitest';
import { useTestService } from '../support/service';
import { applyMutation, sampleMutations, toFormEntries, toFormValue } from './hostile-values';
import { validCalls } from './valid-calls';

const UNPARSABLE_BODIES = [
  '{"a":',
  '\0',
  '{"__proto__":{"role":"admin"}}',
  `{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
  Buffer.from([0xff, 0xfe, 0x7b, 0x00]),
];

const service = useTestService();

function sendCall(name, { token, params, query, body, rawBody }) {
  const [method, pattern] = name.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, key) =>
    // An empty segment could name another route.
    encodeURIComponent(toFormValue(params?.[key]) || ' '),
  );
  const headers = new Headers(token && { authorization: `Bearer ${token}` });
  let payload = rawBody ?? JSON.stringify(body);
  if (endpoints[name].consumes && !rawBody) {
    payload = new FormData();
    for (const entry of toFormEntries(body)) payload.append(...entry);
  } else if (payload) {
    headers.set('content-type', 'application/json');
  }
  const search = new URLSearchParams(toFormEntries(query));
  return fetch(`${service.url}${path}?${search}`, { method, headers, body: payload });
}

/** Gives `refusal` for a 4xx problem document, `success` for the contract's response, or the fault. */
async function classifyResponse(name, response) {
  const { ok, status, headers } = response;
  const text = await response.text();
  const isProblem = headers.get('content-type')?.startsWith('application/problem+json');
  if (!ok && !(isProblem && status < 500)) return `${status} ${text}`;

  const schema = ok ? endpoints[name].response : problemSchema;
  return schema?.safeParse(JSON.parse(text)).error?.message ?? (ok ? 'success' : 'refusal');
}

function violatesBodySchema(name, { body }) {
  const { body: schema, consumes } = endpoints[name];
  return schema && !consumes && !schema.safeParse(JSON.parse(JSON.stringify(body ?? {}))).success;
}

test('every operation of the OpenAPI document is covered', async () => {
  const { paths } = await (await fetch(`${service.url}/openapi.json`)).json();
  const names = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(Object.keys(validCalls).sort()).toEqual(names.sort());
});

describe.each(Object.entries(validCalls))('%s', (name, createValidCall) => {
  const isWrite = !name.startsWith('GET');
  const getOutcome = async (call) => classifyResponse(name, await sendCall(name, call));

  test('succeeds before any mutation', async () => {
    expect(await getOutcome(await createValidCall(service))).toBe('success');
  });

  const { params, query, body } = endpoints[name];
  if (params ?? query ?? body) {
    test('refuses a hostile value, or accepts it within the contract', async () => {
      let call = await createValidCall(service);
      const { token, ...input } = call;
      for (const mutation of sampleMutations(input)) {
        const mutatedCall = applyMutation(call, mutation);
        const expected = violatesBodySchema(name, mutatedCall)
          ? ['refusal']
          : ['refusal', 'success'];
        const outcome = await getOutcome(mutatedCall);
        expect(outcome, JSON.stringify(mutation)).toBeOneOf(expected);
        if (isWrite && outcome === 'success') call = await createValidCall(service);
      }
    });
  }

  if (isWrite) {
    test('refuses a body that is not usable JSON', async () => {
      const call = await createValidCall(service);
      for (const rawBody of UNPARSABLE_BODIES) {
        expect(await getOutcome({ ...call, rawBody })).toBe('refusal');
      }
    });
  }
});

test('background work handles every value that was accepted', async () => {
  await service.runDueJobs();
  expect(service.logLines.filter((line) => line.startsWith('{"level":50'))).toEqual([]);
});
