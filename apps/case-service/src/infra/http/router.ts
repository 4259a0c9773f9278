import type { Readable } from 'node:stream';
import {
  endpoints,
  type Endpoint,
  type EndpointName,
  type OutputOf,
  type ResponseOf,
} from '@voter/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Clock } from '../clock';
import { isRefusal, refuse, type Refusal } from '../refusal';
import type { Sealer } from '../sealing/sealer';
import { authorizeCaller, type Access, type AccessControl, type AccessPolicy } from './access';
import { createEventLoopBarrier } from './event-loop-barrier';
import { createInputParser, type Input } from './input';
import { rateLimits, type RateLimitName } from './limits';
import { describeOperation } from './openapi';
import {
  getPrincipalId,
  type ApplicantPrincipal,
  type Call,
  type Principal,
  type StaffPrincipal,
} from './principal';
import { sendProblem } from './problem';

declare module 'fastify' {
  interface FastifyRequest {
    principal: Principal | null;
    arrivedAt: Date;
  }
}

interface RoutePolicy<RouteAccess extends Access = Access> extends AccessPolicy<RouteAccess> {
  rateLimit: RateLimitName;
  /** True if the use case recognises a repeat by an id in the body, which saves hashing it. */
  ignoresIdempotencyKey?: boolean;
}

type CallerOf<RouteAccess extends Access> = RouteAccess extends 'public'
  ? null
  : RouteAccess extends 'applicant'
    ? ApplicantPrincipal
    : StaffPrincipal;

interface HandlerInput<Name extends EndpointName, RouteAccess extends Access> {
  call: Call<CallerOf<RouteAccess>>;
  params: OutputOf<Name, 'params'>;
  query: OutputOf<Name, 'query'>;
  /** Undefined for a multipart endpoint, whose handler reads `request`. */
  body: OutputOf<Name, 'body'>;
  request: FastifyRequest;
  /** For setting headers. The handler returns its payload and never sends it. */
  reply: FastifyReply;
}

/** A file endpoint gives its bytes, and an endpoint without content gives null. */
type PayloadOf<Name extends EndpointName> = (typeof endpoints)[Name] extends { produces: unknown }
  ? Buffer | Readable
  : (typeof endpoints)[Name] extends { status: 204 }
    ? null
    : ResponseOf<Name>;

type Handler<Name extends EndpointName, RouteAccess extends Access> = (
  input: HandlerInput<Name, RouteAccess>,
) => Promise<PayloadOf<Name> | Refusal>;

export interface Router {
  /** Serves one endpoint of the contract. Access and rate are checked before the body is read. */
  add: <Name extends EndpointName, RouteAccess extends Access>(
    name: Name,
    policy: RoutePolicy<RouteAccess>,
    handler: Handler<Name, RouteAccess>,
  ) => void;
  policies: ReadonlyMap<EndpointName, RoutePolicy>;
}

export function createRouter(
  http: FastifyInstance,
  { clock, sealer }: { clock: Clock; sealer: Sealer },
  accessControl: AccessControl,
): Router {
  const policies = new Map<EndpointName, RoutePolicy>();
  const waitForSimultaneousCalls = createEventLoopBarrier();
  http.decorateRequest('principal', null);
  http.decorateRequest('arrivedAt');

  function createGuard(policy: RoutePolicy): (request: FastifyRequest) => Promise<Refusal | null> {
    const countCall = http.createRateLimit({
      ...rateLimits[policy.rateLimit],
      keyGenerator: (request) =>
        request.principal ? getPrincipalId(request.principal) : request.ip,
    });
    return async (request) => {
      request.arrivedAt = clock.now();
      await waitForSimultaneousCalls();
      const caller = await authorizeCaller(accessControl, policy, request.headers.authorization);
      if (isRefusal(caller)) return caller;
      request.principal = caller;

      const usage = await countCall(request);
      if (usage.isAllowed || !usage.isExceeded) return null;
      return refuse('rate_limited', { retryAfterSeconds: usage.ttlInSeconds });
    };
  }

  function hashIdempotencyKey(
    name: EndpointName,
    { principal, headers }: FastifyRequest,
    input: Input,
  ): Buffer | null {
    const header = headers['idempotency-key'];
    const { isIdentifiedByBody }: Endpoint = endpoints[name];
    if (!principal || !(header || isIdentifiedByBody)) return null;
    return sealer.hash(
      'idempotency',
      JSON.stringify([getPrincipalId(principal), name, header, input]),
    );
  }

  const add: Router['add'] = (name, policy, handler) => {
    const endpoint: Endpoint = endpoints[name];
    const [method = '', url = ''] = name.split(' ');
    const checkRequest = createGuard(policy);
    const parseInput = createInputParser(endpoint);
    policies.set(name, policy);

    http.route({
      method,
      url,
      config: { swaggerTransform: describeOperation(endpoint, policy.access) },
      async onRequest(request, reply) {
        const refusal = await checkRequest(request);
        return refusal ? sendProblem(reply, refusal) : undefined;
      },
      async handler(request, reply) {
        const input = parseInput(request);
        if (isRefusal(input)) return sendProblem(reply, input);

        const call = {
          actor: request.principal,
          now: request.arrivedAt,
          idempotencyKey: policy.ignoresIdempotencyKey
            ? null
            : hashIdempotencyKey(name, request, input),
        };
        // `parseInput` applied this endpoint's schemas, and the guard its access.
        const result = await handler({ call, request, reply, ...input } as Parameters<
          typeof handler
        >[0]);
        if (isRefusal(result)) return sendProblem(reply, result);
        reply.code(endpoint.status ?? 200);
        if (!endpoint.response) return result;
        // Given a string, Fastify and Node would each pass over it to measure it in UTF-8.
        reply.type('application/json; charset=utf-8');
        return Buffer.from(JSON.stringify(result));
      },
    });
  };

  return { add, policies };
}
