import { i18n } from '@lingui/core'
import { plural, t } from '@lingui/core/macro'
import { differenceInHours } from 'date-fns/differenceInHours'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'

export function formatLastSync(
  syncedAt: number | undefined,
  now: number
): string {
  if (syncedAt === undefined) return t`Not yet`
  const minuteCount = differenceInMinutes(now, syncedAt)
  const hourCount = differenceInHours(now, syncedAt)
  if (minuteCount < 1) return t`Just now`
  if (hourCount < 1)
    return plural(minuteCount, { one: '# minute ago', other: '# minutes ago' })
  if (hourCount < 24)
    return plural(hourCount, { one: '# hour ago', other: '# hours ago' })
  return i18n.date(new Date(syncedAt), { dateStyle: 'medium' })
}
