import { noticeKinds } from '@voter/rules';
import { z } from 'zod';
import { idSchema, instantSchema } from './primitives';

const noticeKindSchema = z.enum(noticeKinds);

const deliverySchema = z.object({
  outcome: z.enum(['pending', 'sent', 'failed', 'skipped']),
  at: instantSchema.nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const noticeSchema = z.object({
  id: idSchema,
  kind: noticeKindSchema,
  createdAt: instantSchema,
  email: deliverySchema,
  push: deliverySchema,
});
export type Notice = z.infer<typeof noticeSchema>;

/** The `screen` in a push message's data: where a tap leads. */
export type PushScreen = 'RequestDetail' | 'Observations' | 'EditRequest';
