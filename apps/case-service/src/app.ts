import type { FastifyInstance } from 'fastify';
import { sweeps } from './background-work';
import type { Adapters, Collaborators } from './collaborators';
import { addAccountRoutes } from './features/accounts/account-routes';
import { checkAccount } from './features/accounts/check-account';
import { addAuditRoutes } from './features/audit/audit-routes';
import { addCardReadingRoutes } from './features/card-readings/card-reading-routes';
import { addDataRightsRoutes } from './features/data-rights/data-rights-routes';
import { createElectionCache } from './features/elections/election-cache';
import { addElectionRoutes } from './features/elections/election-routes';
import { addLocationRoutes } from './features/locations/location-routes';
import { createReceiptRenderer } from './features/receipts/receipt-renderer';
import { addReceiptRoutes } from './features/receipts/receipt-routes';
import { addDashboardRoutes } from './features/dashboard/dashboard-routes';
import { addListRoutes } from './features/lists/list-routes';
import { addQueueRoutes } from './features/queues/queue-routes';
import { addReviewRoutes } from './features/review/review-routes';
import { addRequestRoutes } from './features/requests/request-routes';
import { addDownloadRoutes } from './features/uploads/download-routes';
import { addUploadRoutes } from './features/uploads/upload-routes';
import { createAuthenticator } from './features/sign-in/authenticate';
import { registerSignInRoutes } from './features/sign-in/sign-in-routes';
import { addStaffRoutes } from './features/staff/staff-routes';
import { pingDatabase } from './infra/database/database';
import { createFileProcessor } from './infra/file-processing/file-processor';
import { createGeocoder } from './infra/geocoding/geocoder';
import { registerHealthRoutes } from './infra/http/health';
import { createRouter, type Router } from './infra/http/router';
import { createHttpServer } from './infra/http/server';
import { createSpikeDetector } from './infra/http/spike-detector';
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
  const { database, sealer } = storage;
  const collaborators: Collaborators = {
    ...adapters,
    database,
    sealer,
    elections: createElectionCache(storage.cacheDatabase),
    fileProcessor: createFileProcessor(logger, settings.coreCount),
    geocoder: createGeocoder(logger),
    receiptRenderer: createReceiptRenderer(logger),
  };

  const http = await createHttpServer(settings, logger);
  registerHealthRoutes(http, [() => pingDatabase(database), media.checkReadiness]);
  await registerSignInRoutes(http, collaborators);

  const router = createRouter(http, collaborators, {
    authenticate: createAuthenticator(collaborators),
    checkAccount: (accountId, check) => checkAccount(collaborators, accountId, check),
  });
  addElectionRoutes(router, collaborators);
  addAccountRoutes(router, collaborators);
  addDataRightsRoutes(router, collaborators);
  addUploadRoutes(router, collaborators);
  addDownloadRoutes(router, collaborators);
  addCardReadingRoutes(router, collaborators);
  addLocationRoutes(router, collaborators);
  addRequestRoutes(router, collaborators);
  addReviewRoutes(router, collaborators);
  addQueueRoutes(router, collaborators);
  addDashboardRoutes(router, collaborators);
  addListRoutes(router, collaborators);
  addAuditRoutes(router, collaborators);
  addStaffRoutes(router, collaborators);
  addReceiptRoutes(router, collaborators);

  const jobRunner = createJobRunner(collaborators, sweeps, createSpikeDetector(http.server));

  async function close(): Promise<void> {
    await Promise.all([http.close(), jobRunner.stop()]);
    mailer.close();
    await Promise.all([
      cardReader.close(),
      collaborators.fileProcessor.close(),
      collaborators.geocoder.close(),
      collaborators.receiptRenderer.close(),
      storage.close(),
    ]);
  }

  return { http, jobRunner, collaborators, routePolicies: router.policies, close };
}
