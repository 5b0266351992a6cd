import { plural } from '@lingui/core/macro'

/** Whole minutes where `seconds` allows it. */
export function formatSeconds(seconds: number): string {
  if (seconds % 60 !== 0)
    return plural(seconds, { one: '# second', other: '# seconds' })
  const minutes = seconds / 60
  return plural(minutes, { one: '# minute', other: '# minutes' })
}
