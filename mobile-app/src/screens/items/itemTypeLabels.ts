import type { MessageDescriptor } from '@lingui/core'
import { msg } from '@lingui/core/macro'
import type { ItemType } from '@sixfold/vault-core/vault/items'

export const ITEM_TYPE_LABELS: Record<
  ItemType,
  { singular: MessageDescriptor; plural: MessageDescriptor }
> = {
  otp: { singular: msg`Code`, plural: msg`Codes` },
  login: { singular: msg`Login`, plural: msg`Logins` },
  passkey: { singular: msg`Passkey`, plural: msg`Passkeys` },
  note: { singular: msg`Note`, plural: msg`Notes` }
}
