// Kept apart from the schemas, so that a front end can import these without bundling zod.

/** The queues from which a reviewer can claim the next case. */
export const claimableQueueNames = ['new', 'answered'] as const;

export const queueNames = [...claimableQueueNames, 'mine', 'waiting', 'supervisor'] as const;
export type QueueName = (typeof queueNames)[number];
