export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

/** `unregistered` invalidates the token, `refused` only this message; `unavailable` is temporary. */
export interface PushFailure {
  kind: 'unregistered' | 'refused' | 'unavailable';
}

export type PushTicket = { kind: 'accepted'; ticketId: string } | PushFailure;
export type PushReceipt = { kind: 'delivered' } | PushFailure;

/** Neither method rejects. Each takes at most `MAX_PUSH_BATCH_SIZE` items. */
export interface PushSender {
  /** Gives one ticket for each message, in the same order. */
  sendMessages: (messages: PushMessage[]) => Promise<PushTicket[]>;
  /** Gives the receipts that are available now, by ticket id. */
  fetchReceipts: (ticketIds: string[]) => Promise<Map<string, PushReceipt>>;
}

export const MAX_PUSH_BATCH_SIZE = 100;
