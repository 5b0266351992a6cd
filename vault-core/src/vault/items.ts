import type { OtpParameters } from '../otp/otpAccount'

/** All times are Unix milliseconds. */
interface CommonContent {
  tags: string[]
  travelSafe: boolean
  createdAt: number
  /** When the item moved to "Recently deleted". */
  trashedAt: number | null
}

export interface OtpContent extends CommonContent, OtpParameters {
  type: 'otp'
  issuer: string
  label: string
  pinned: boolean
  notes: string
}

export interface LoginContent extends CommonContent {
  type: 'login'
  title: string
  username: string
  password: string
  urls: string[]
  notes: string
  otpEntryId: string | null
  passwordChangedAt: number
  /** Newest first. */
  passwordHistory: { password: string; replacedAt: number }[]
  /** The user has marked the site as offering no 2FA. */
  siteHasNoTwoFactor: boolean
}

/** Binary fields are unpadded Base64url. The signature counter is always 0, so it is not stored. */
export interface PasskeyContent extends CommonContent {
  type: 'passkey'
  rpId: string
  userName: string
  userHandle: string
  credentialId: string
  algorithm: 'ES256' | 'Ed25519'
  /** 32 bytes: the P-256 scalar or the Ed25519 seed. */
  privateKey: string
}

export interface BackupCode {
  /** A code is used when its record's `usedCodeIds` holds this id. */
  id: string
  value: string
}

export interface NoteContent extends CommonContent {
  type: 'note'
  kind: 'note' | 'backupCodes'
  title: string
  body: string
  codes: BackupCode[]
  otpEntryId: string | null
}

export type ItemContent =
  | OtpContent
  | LoginContent
  | PasskeyContent
  | NoteContent
export type ItemType = ItemContent['type']

export const ITEM_TYPES: readonly ItemType[] = [
  'otp',
  'login',
  'passkey',
  'note'
]

/** What an item takes from its record rather than from its content. */
export interface ItemState {
  id: string
  updatedAt: number
  /** The HOTP counter of the code that is shown. */
  counter: number
  usedCodeIds: string[]
}

export type OtpEntry = OtpContent & ItemState
export type Login = LoginContent & ItemState
export type Passkey = PasskeyContent & ItemState
export type Note = NoteContent & ItemState
export type Item = OtpEntry | Login | Passkey | Note
export type ItemOfType<Type extends ItemType> = Extract<Item, { type: Type }>

/** An item that is not saved yet. Set `id` when another new item links to it. */
export interface NewItem<Content extends ItemContent = ItemContent> {
  content: Content
  id?: string
  counter?: number
  usedCodeIds?: string[]
}

export function getItemTitle(item: ItemContent): string {
  switch (item.type) {
    case 'otp':
      return item.issuer || item.label
    case 'passkey':
      return item.rpId
    default:
      return item.title
  }
}

export function getItemSubtitle(item: ItemContent): string {
  switch (item.type) {
    case 'otp':
      return item.issuer ? item.label : ''
    case 'login':
      return item.username
    case 'passkey':
      return item.userName
    case 'note':
      return ''
  }
}
