import type { CancelReason } from '../lifecycle/applicant-actions';
import type { ReasonCode } from '../lifecycle/reasons';
import type { Modality, Sex, Status, Target } from '../vocabulary';

export interface ReasonText {
  title: string;
  /** What is wrong. */
  problem: string;
  /** How to fix it. */
  remedy: string;
}

/** The terms that the app, the back office, e-mails and receipts must spell identically. */
export interface Wording {
  productName: string;
  modalities: Record<Modality, string>;
  statuses: Record<Status, string>;
  sexes: Record<Sex, string>;
  /** Use `describeTarget`, which also follows the modality. */
  targets: Record<Target, string>;
  earlyVoteJustification: string;
  cancelReasons: Record<CancelReason, string>;
  reasons: Record<ReasonCode, ReasonText>;
}
