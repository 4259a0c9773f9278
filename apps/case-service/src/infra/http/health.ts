import type { FastifyInstance } from 'fastify';
import pTimeout from 'p-timeout';
import { refuse } from '../refusal';
import { sendProblem } from './problem';

const READINESS_TIMEOUT_MS = 4000;

/** Each of `readinessChecks` rejects, or does not settle, while its dependency is unavailable. */
export function registerHealthRoutes(
  http: FastifyInstance,
  readinessChecks: (() => Promise<void>)[],
): void {
  // The route is public, so concurrent calls share one run instead of taking a connection each.
  let currentRun: Promise<unknown> | null = null;

  function runChecks(): Promise<unknown> {
    const results = Promise.all(readinessChecks.map((runCheck) => runCheck()));
    return pTimeout(results, { milliseconds: READINESS_TIMEOUT_MS }).finally(() => {
      currentRun = null;
    });
  }

  http.get('/health/live', { exposeHeadRoute: true }, () => ({ status: 'ok' }));

  http.get('/health/ready', { exposeHeadRoute: true }, async (request, reply) => {
    try {
      currentRun ??= runChecks();
      await currentRun;
      return { status: 'ok' };
    } catch (error) {
      request.log.warn({ err: error }, 'Readiness check failed');
      return sendProblem(reply, refuse('busy'));
    }
  });
}
