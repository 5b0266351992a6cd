import { i18n } from '@lingui/core'
import { format } from 'date-fns/format'

export function formatBackupDate(time: number): string {
  return i18n.date(new Date(time), { dateStyle: 'long', timeStyle: 'short' })
}

export function createFileName(
  kind: 'backup' | 'export',
  time: number,
  extension: string
): string {
  return `sixfold-${kind}-${format(time, 'yyyy-MM-dd-HHmm')}.${extension}`
}
