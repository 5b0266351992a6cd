import { p256 } from '@noble/curves/nist.js'
import { base64urlnopad, hex } from '@scure/base'
import type { CryptoProvider } from '../crypto/cryptoProvider'
import { generateUuid } from '../crypto/generateId'
import {
  forEachInBatches,
  yieldToEventLoop,
  type ProgressListener
} from '../importers/batches'
import {
  BITWARDEN_ITEM_TYPES,
  type BitwardenExtension
} from '../importers/password-managers/bitwardenExtension'
import { formatOtpUri } from '../otp/otpUri'
import {
  getItemTitle,
  type Item,
  type Login,
  type Note,
  type OtpEntry,
  type Passkey
} from '../vault/items'

const TEXT_FIELD_TYPE = 0
const HIDDEN_FIELD_TYPE = 1
const UUID_LENGTH = 16
// PKCS#8 for P-256 is these DER bytes around the scalar and the uncompressed public key.
const PKCS8_PREFIX =
  '308187020100301306072a8648ce3d020106082a8648ce3d030107046d306b0201010420'
const PKCS8_PUBLIC_KEY_PREFIX = 'a144034200'

/** Writes an unencrypted Bitwarden export. `items` must be ones that `planExport` accepts for this format. */
export async function exportBitwardenJson(
  crypto: CryptoProvider,
  items: readonly Item[],
  onProgress?: ProgressListener
): Promise<string> {
  const entriesById = new Map(
    items
      .filter((item) => item.type === 'otp')
      .map((entry) => [entry.id, entry])
  )
  // Bitwarden keeps a code inside its login. The first linked login carries the code's own data.
  const ownerIds = new Map<string, string>()
  for (const item of items) {
    if (
      item.type === 'login' &&
      item.otpEntryId &&
      !ownerIds.has(item.otpEntryId)
    ) {
      ownerIds.set(item.otpEntryId, item.id)
    }
  }
  const folderNames = new Set(items.flatMap(({ tags }) => tags.slice(0, 1)))
  const folders = [...folderNames].map((name) => ({
    id: generateUuid(crypto),
    name
  }))
  const folderIds = new Map(folders.map(({ id, name }) => [name, id]))

  const keyValues = new Map<string, string>()
  for (const passkey of items.filter((item) => item.type === 'passkey')) {
    // Computing a public key takes milliseconds in JavaScript.
    await yieldToEventLoop()
    keyValues.set(passkey.id, encodePkcs8Key(passkey))
  }

  function toTypeFields(item: Item): TypeFields {
    switch (item.type) {
      case 'otp':
        return toCodeFields(item)
      case 'passkey':
        return toPasskeyFields(item, keyValues.get(item.id)!)
      case 'note':
        return toNoteFields(item)
      case 'login': {
        const entry = entriesById.get(item.otpEntryId ?? '')
        return toLoginFields(
          item,
          entry,
          ownerIds.get(item.otpEntryId ?? '') === item.id
        )
      }
    }
  }

  const exportedItems: object[] = []
  await forEachInBatches(
    items,
    (item) => {
      if (item.type === 'otp' && ownerIds.has(item.id)) return
      const { fields = [], extension, ...typeFields } = toTypeFields(item)
      const { type, tags, travelSafe } = item
      exportedItems.push({
        id: item.id,
        folderId: folderIds.get(tags[0] ?? '') ?? null,
        type:
          type === 'note'
            ? BITWARDEN_ITEM_TYPES.note
            : BITWARDEN_ITEM_TYPES.login,
        name: getItemTitle(item),
        favorite: type === 'otp' && item.pinned,
        creationDate: formatDate(item.createdAt),
        revisionDate: formatDate(item.updatedAt),
        fields: [
          ...fields,
          ...createField('Tags', tags.length > 1 ? tags.join(', ') : '')
        ],
        ...typeFields,
        sixfold: {
          type,
          tags,
          travelSafe,
          ...extension
        } satisfies BitwardenExtension
      })
    },
    onProgress
  )
  return JSON.stringify(
    { encrypted: false, folders, items: exportedItems },
    null,
    2
  )
}

interface TypeFields {
  notes?: string
  login?: object
  secureNote?: object
  passwordHistory?: object[]
  fields?: object[]
  extension?: Partial<BitwardenExtension>
}

function toCodeFields(entry: OtpEntry): TypeFields {
  const { id, issuer, label, notes, pinned, tags, travelSafe, createdAt } =
    entry
  const { otpType, secret, algorithm, digits, period, counter } = entry
  const parameters = { otpType, secret, algorithm, digits, period, counter }
  const totpByType = {
    totp: formatOtpUri(entry),
    steam: `steam://${secret}`,
    hotp: null
  }
  return {
    notes,
    login: { username: label, totp: totpByType[otpType] },
    // Bitwarden would treat an HOTP URI as TOTP and show wrong codes.
    fields: createField(
      'HOTP',
      otpType === 'hotp' ? formatOtpUri(entry) : '',
      HIDDEN_FIELD_TYPE
    ),
    extension: {
      otp: {
        id,
        issuer,
        label,
        ...parameters,
        notes,
        pinned,
        tags,
        travelSafe,
        createdAt
      }
    }
  }
}

function toLoginFields(
  login: Login,
  entry: OtpEntry | undefined,
  isOwner: boolean
): TypeFields {
  const codeFields = entry ? toCodeFields(entry) : {}
  return {
    notes: login.notes,
    login: {
      ...codeFields.login,
      username: login.username,
      password: login.password,
      passwordRevisionDate: formatDate(login.passwordChangedAt),
      uris: login.urls.map((uri) => ({ uri, match: null }))
    },
    passwordHistory: login.passwordHistory.map(({ password, replacedAt }) => ({
      password,
      lastUsedDate: formatDate(replacedAt)
    })),
    fields: [
      ...(codeFields.fields ?? []),
      ...createField('2FA notes', entry?.notes ?? ''),
      ...createField('2FA tags', entry?.tags.join(', ') ?? '')
    ],
    extension: {
      ...(isOwner ? codeFields.extension : {}),
      otpEntryId: entry?.id,
      siteHasNoTwoFactor: login.siteHasNoTwoFactor
    }
  }
}

function toNoteFields(note: Note): TypeFields {
  const codes = note.codes.map(({ id, value }) => ({
    value,
    used: note.usedCodeIds.includes(id)
  }))
  const checklist = codes
    .map(({ value, used }) => `[${used ? 'x' : ' '}] ${value}`)
    .join('\n')
  return {
    notes: [note.body, checklist].filter(Boolean).join('\n\n'),
    secureNote: { type: 0 },
    extension: {
      otpEntryId: note.otpEntryId,
      backupCodes:
        note.kind === 'backupCodes' ? { body: note.body, codes } : undefined
    }
  }
}

function toPasskeyFields(passkey: Passkey, keyValue: string): TypeFields {
  const { rpId, userName, userHandle } = passkey
  const credential = {
    credentialId: formatCredentialId(passkey.credentialId),
    keyType: 'public-key',
    keyAlgorithm: 'ECDSA',
    keyCurve: 'P-256',
    keyValue,
    rpId,
    rpName: rpId,
    userHandle,
    userName,
    userDisplayName: userName,
    counter: '0',
    discoverable: 'true',
    creationDate: formatDate(passkey.createdAt)
  }
  return {
    login: {
      username: userName,
      uris: [{ uri: `https://${rpId}`, match: null }],
      fido2Credentials: [credential]
    }
  }
}

function encodePkcs8Key({ privateKey }: Passkey): string {
  const scalar = base64urlnopad.decode(privateKey)
  const publicKey = p256.getPublicKey(scalar, false)
  const der =
    PKCS8_PREFIX +
    hex.encode(scalar) +
    PKCS8_PUBLIC_KEY_PREFIX +
    hex.encode(publicKey)
  return base64urlnopad.encode(hex.decode(der))
}

function formatCredentialId(credentialId: string): string {
  const bytes = base64urlnopad.decode(credentialId)
  if (bytes.length !== UUID_LENGTH) return `b64.${credentialId}`
  return hex.encode(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
}

/** Empty when there is no value. */
function createField(
  name: string,
  value: string,
  type = TEXT_FIELD_TYPE
): object[] {
  return value === '' ? [] : [{ name, value, type }]
}

function formatDate(time: number): string {
  return new Date(time).toISOString()
}
