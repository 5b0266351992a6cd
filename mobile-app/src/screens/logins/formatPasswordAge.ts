import { plural, t } from '@lingui/core/macro'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { differenceInMonths } from 'date-fns/differenceInMonths'
import { differenceInYears } from 'date-fns/differenceInYears'

/** Hermes has no Intl.RelativeTimeFormat. */
export function formatPasswordAge(changedAt: number, now: number): string {
  const yearCount = differenceInYears(now, changedAt)
  if (yearCount > 0)
    return plural(yearCount, {
      one: 'Password changed # year ago',
      other: 'Password changed # years ago'
    })
  const monthCount = differenceInMonths(now, changedAt)
  if (monthCount > 0)
    return plural(monthCount, {
      one: 'Password changed # month ago',
      other: 'Password changed # months ago'
    })
  const dayCount = differenceInCalendarDays(now, changedAt)
  if (dayCount > 0)
    return plural(dayCount, {
      one: 'Password changed # day ago',
      other: 'Password changed # days ago'
    })
  return t`Password changed today`
}
