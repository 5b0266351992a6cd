import { i18n } from '@lingui/core'
import { t } from '@lingui/core/macro'
import type { Passkey } from '@sixfold/vault-core/vault/items'

export function formatCreationDate({ createdAt }: Passkey): string {
  const date = i18n.date(new Date(createdAt), { dateStyle: 'medium' })
  return t`Created ${date}`
}
