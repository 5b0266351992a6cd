import { i18n } from '@lingui/core'
import { plural, t } from '@lingui/core/macro'
import type { ItemContent } from '@sixfold/vault-core/vault/items'
import {
  formatAlgorithm,
  formatPeriod,
  OTP_TYPE_LABELS
} from '../codes/otpLabels'

export interface VersionField {
  label: string
  value: string
  isSecret?: boolean
}

/** Versions of one item list the same fields in the same order. */
export function listVersionFields(content: ItemContent): VersionField[] {
  return [
    ...listTypeFields(content),
    { label: t`Tags`, value: content.tags.join(', ') }
  ]
}

/** What `version` changed, in a few words. `previous` is undefined for the oldest version that is kept. */
export function describeChange(
  version: ItemContent,
  previous: ItemContent | undefined
): string {
  if (!previous) return t`Earliest version`
  if (version.trashedAt !== null && previous.trashedAt === null)
    return t`Deleted`
  if (version.trashedAt === null && previous.trashedAt !== null)
    return t`Restored`

  const previousFields = listVersionFields(previous)
  const fieldNames = listVersionFields(version)
    .filter((field, index) => field.value !== previousFields[index]?.value)
    .map((field) => field.label)
    .join(', ')
  if (fieldNames) return t`Changed: ${fieldNames}`
  if (
    version.type === 'otp' &&
    previous.type === 'otp' &&
    version.pinned !== previous.pinned
  )
    return version.pinned ? t`Pinned` : t`Unpinned`
  return t`Edited`
}

function listTypeFields(content: ItemContent): VersionField[] {
  switch (content.type) {
    case 'otp':
      return [
        { label: t`Service`, value: content.issuer },
        { label: t`Account`, value: content.label },
        { label: t`Setup key`, value: content.secret, isSecret: true },
        {
          label: t`Code settings`,
          value: [
            i18n._(OTP_TYPE_LABELS[content.otpType]),
            formatAlgorithm(content.algorithm),
            plural(content.digits, { one: '# digit', other: '# digits' }),
            ...(content.otpType === 'hotp'
              ? []
              : [formatPeriod(content.period)])
          ].join(' · ')
        },
        { label: t`Notes`, value: content.notes, isSecret: true }
      ]
    case 'login':
      return [
        { label: t`Name`, value: content.title },
        { label: t`Username`, value: content.username },
        { label: t`Password`, value: content.password, isSecret: true },
        { label: t`Websites`, value: content.urls.join('\n') },
        { label: t`Notes`, value: content.notes, isSecret: true }
      ]
    case 'passkey':
      return [
        { label: t`Website`, value: content.rpId },
        { label: t`Username`, value: content.userName }
      ]
    case 'note':
      return [
        { label: t`Title`, value: content.title },
        { label: t`Text`, value: content.body, isSecret: true },
        {
          label: t`Backup codes`,
          value: content.codes.map((code) => code.value).join('\n'),
          isSecret: true
        }
      ]
  }
}
