import type { Collaborators } from '../../collaborators';

/** What it takes to change a request and present it. */
export type RequestCollaborators = Pick<
  Collaborators,
  'database' | 'elections' | 'sealer' | 'settings'
>;
