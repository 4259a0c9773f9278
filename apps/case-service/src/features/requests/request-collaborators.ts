import type { Collaborators } from '../../collaborators';

/** The dependencies of the use cases that change or present a request. */
export type RequestCollaborators = Pick<
  Collaborators,
  'database' | 'elections' | 'sealer' | 'settings'
>;
