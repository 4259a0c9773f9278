import type { Delivery } from '@voter/contract';
import type { NoticeKind } from '@voter/rules';
import type { Generated } from 'kysely';

export interface NoticeTables {
  notices: {
    request_id: string;
    sequence: Generated<string>;
    id: Generated<string>;
    kind: NoticeKind;
    created_at: Date;
    remind_at: Date | null;
    email_outcome: Generated<Delivery['outcome']>;
    email_at: Date | null;
    email_due_at: Generated<Date | null>;
    email_failure_count: Generated<number>;
    push_outcome: Generated<Delivery['outcome']>;
    push_at: Date | null;
    push_due_at: Generated<Date | null>;
    push_failure_count: Generated<number>;
  };
  push_tickets: {
    id: string;
    request_id: string;
    notice_sequence: string;
    account_id: string;
    sealed_push_token: Buffer;
    sent_at: Date;
    check_due_at: Date;
  };
}
