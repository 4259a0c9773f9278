import type { Status } from '../vocabulary';

export const noticeKinds = [
  'submitted',
  'in_review',
  'observed',
  'answered',
  'unlocked',
  'reminder',
  'extended',
  'withdrawn',
  'accepted',
  'rejected',
  'cancelled',
] as const;
export type NoticeKind = (typeof noticeKinds)[number];

/** The notices whose text is still true in each status. */
const currentKinds: Record<Status, NoticeKind[]> = {
  draft: [],
  submitted: ['submitted'],
  in_review: ['submitted', 'in_review', 'answered', 'unlocked', 'withdrawn'],
  observed: ['observed', 'reminder', 'extended', 'withdrawn'],
  accepted: ['accepted', 'unlocked'],
  rejected: ['rejected'],
  cancelled: ['cancelled'],
};

/** An outdated notice would mislead, for example by telling a revoked voter that they can vote. */
export function canResendNotice(
  kind: NoticeKind,
  request: { status: Status; editableFields: readonly unknown[] },
): boolean {
  if (kind === 'unlocked' && request.editableFields.length === 0) return false;
  return currentKinds[request.status].includes(kind);
}
