import type { EndpointName, InputOf } from '@voter/contract';

export interface CallOptions {
  /** Pass the key of an earlier call to repeat that write. By default each call gets a new key. */
  idempotencyKey?: string;
  /** False returns the first failure instead of retrying with backoff. */
  retry?: boolean;
  signal?: AbortSignal;
}

type InputPart<Name extends EndpointName, Key extends 'params' | 'query' | 'body'> =
  InputOf<Name, Key> extends undefined
    ? Partial<Record<Key, never>>
    : Record<Key, InputOf<Name, Key>>;

type CallInput<Name extends EndpointName> = CallOptions &
  InputPart<Name, 'params'> &
  InputPart<Name, 'query'> &
  InputPart<Name, 'body'>;

/** The input may be omitted only for an endpoint without params, query and body. */
export type CallArguments<Name extends EndpointName> =
  CallOptions extends CallInput<Name> ? [input?: CallInput<Name>] : [input: CallInput<Name>];

export interface UntypedInput extends CallOptions {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

export function resolveEndpoint(
  name: EndpointName,
  { params, query }: UntypedInput,
): { method: string; path: string } {
  const [method = '', pattern = ''] = name.split(' ');
  const pathname = listParameters(params).reduce(
    (path, [key, value]) => path.replace(`:${key}`, encodeURIComponent(value)),
    pattern,
  );
  const search = new URLSearchParams(listParameters(query)).toString();
  return { method, path: search ? `${pathname}?${search}` : pathname };
}

function listParameters(parameters: unknown): [string, string][] {
  return Object.entries(parameters ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => [key, String(value)]);
}
