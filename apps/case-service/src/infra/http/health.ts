import type { FastifyInstance } from 'fastify';
import { refuse } from '../refusal';
import { sendProblem } from './problem';

/** Each of `readinessChecks` rejects while its dependency is unavailable. */
export function registerHealthRoutes(
  http: FastifyInstance,
  readinessChecks: (() => Promise<void>)[],
): void {
  http.get('/health/live', { exposeHeadRoute: true }, () => ({ status: 'ok' }));

  http.get('/health/ready', { exposeHeadRoute: true }, async (request, reply) => {
    try {
      await Promise.all(readinessChecks.map((runCheck) => runCheck()));
      return { status: 'ok' };
    } catch (error) {
      request.log.warn({ err: error }, 'Readiness check failed');
      return sendProblem(reply, refuse('busy'));
    }
  });
}
