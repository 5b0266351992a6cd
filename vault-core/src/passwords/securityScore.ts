/** Most urgent first. */
export const ISSUE_KINDS = [
  'breached',
  'reused',
  'weak',
  'noTwoFactor'
] as const
export type IssueKind = (typeof ISSUE_KINDS)[number]
export type IssueCounts = Record<IssueKind, number>

export const MAX_SCORE = 100

/** Points for each affected login. The penalties are independent of each other. */
export const ISSUE_PENALTIES: Record<IssueKind, number> = {
  breached: 10,
  reused: 3,
  weak: 3,
  noTwoFactor: 2
}

export interface NextFix {
  kind: IssueKind
  loginCount: number
  /** What fixing all of them adds to the score. 0 when the other penalties would keep it at 0. */
  pointCount: number
}

export function computeScore(counts: IssueCounts): number {
  const penalty = ISSUE_KINDS.reduce(
    (sum, kind) => sum + ISSUE_PENALTIES[kind] * counts[kind],
    0
  )
  return Math.max(0, MAX_SCORE - penalty)
}

/** Null when there is nothing to fix. */
export function getNextFix(counts: IssueCounts): NextFix | null {
  const kind = ISSUE_KINDS.find((candidate) => counts[candidate] > 0)
  if (!kind) return null
  return {
    kind,
    loginCount: counts[kind],
    pointCount: computeScore({ ...counts, [kind]: 0 }) - computeScore(counts)
  }
}
