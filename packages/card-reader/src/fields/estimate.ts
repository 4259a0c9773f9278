import { sum } from '../statistics';
import type { Distribution } from '../text/glyph';

/** The confidence from which a character is trusted with nothing to confirm it. */
export const SURE_CONFIDENCE = 0.85;

export interface Estimate<Value = string> {
  value: Value;
  isSure: boolean;
}

// The odds that a character is the one that another part of the card says it should be.
const AGREEMENT_ODDS = 100;

/** Updates `distribution` by Bayes' rule. `evidence` is another reading of the same character. */
export function applyEvidence(
  distribution: Distribution,
  evidence: Distribution = {},
): Distribution {
  const unassigned = Math.max(0, 1 - sum(Object.values(distribution)));
  const weighted = Object.entries(distribution).map(
    ([character, probability]) =>
      [character, probability * (1 + AGREEMENT_ODDS * (evidence[character] ?? 0))] as const,
  );
  const total = unassigned + sum(weighted.map(([, weight]) => weight));
  return Object.fromEntries(weighted.map(([character, weight]) => [character, weight / total]));
}
