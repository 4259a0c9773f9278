import type { FastifyInstance } from 'fastify';
import { jobs, sweeps } from './background-work';
import type { Adapters, Collaborators } from './collaborators';
import { addAccountRoutes } from './features/accounts/account-routes';
import { checkAccount } from './features/accounts/check-account';
import { createElectionCache } from './features/elections/election-cache';
import { addElectionRoutes } from './features/elections/election-routes';
import { addRequestRoutes } from './features/requests/request-routes';
import { pingDatabase } from './infra/database/database';
import { registerHealthRoutes } from './infra/http/health';
import { createRouter, type Router } from './infra/http/router';
import { createHttpServer } from './infra/http/server';
import { createJobRunner, type JobRunner } from './infra/jobs/job-runner';
import { openStorage } from './infra/storage';

export interface Service {
  http: FastifyInstance;
  jobRunner: JobRunner;
  collaborators: Collaborators;
  routePolicies: Router['policies'];
  /** Finishes the calls and jobs in progress, then releases every connection and process. */
  close: () => Promise<void>;
}

/** Builds the service on a migrated database. The caller starts `http` and `jobRunner`. */
export async function buildService(adapters: Adapters): Promise<Service> {
  const { settings, logger, mailer, media, cardReader } = adapters;
  const storage = await openStorage(settings, logger);
  const { pool, database, sealer } = storage;
  const collaborators: Collaborators = {
    ...adapters,
    database,
    sealer,
    elections: createElectionCache(storage.cacheDatabase),
  };

  const http = await createHttpServer(settings, logger);
  registerHealthRoutes(http, [() => pingDatabase(database), media.checkReadiness]);

  const router = createRouter(http, collaborators, {
    authenticate: () => Promise.resolve(null),
    checkAccount: (accountId, check) => checkAccount(collaborators, accountId, check),
  });
  addElectionRoutes(router, collaborators);
  addAccountRoutes(router, collaborators);
  addRequestRoutes(router, collaborators);

  const jobRunner = createJobRunner(collaborators, { pool, jobs, sweeps });

  async function close(): Promise<void> {
    await Promise.all([http.close(), jobRunner.stop()]);
    mailer.close();
    await Promise.all([cardReader.close(), storage.close()]);
  }

  return { http, jobRunner, collaborators, routePolicies: router.policies, close };
}
