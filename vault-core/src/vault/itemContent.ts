import type { OtpAccount } from '../otp/otpAccount'
import type {
  LoginContent,
  NewItem,
  NoteContent,
  OtpContent,
  PasskeyContent
} from './items'

type WithDefaults<Content, RequiredKey extends keyof Content> = Pick<
  Content,
  RequiredKey
> &
  Partial<Omit<Content, 'type'>>

export function createOtpItem(
  { counter, ...account }: OtpAccount,
  fields: WithDefaults<OtpContent, 'createdAt'>
): NewItem<OtpContent> {
  return {
    counter,
    content: {
      type: 'otp',
      tags: [],
      travelSafe: false,
      trashedAt: null,
      pinned: false,
      notes: '',
      ...account,
      ...fields
    }
  }
}

export function createLoginContent(
  fields: WithDefaults<LoginContent, 'createdAt' | 'title'>
): LoginContent {
  return {
    type: 'login',
    tags: [],
    travelSafe: false,
    trashedAt: null,
    username: '',
    password: '',
    urls: [],
    notes: '',
    otpEntryId: null,
    passwordChangedAt: fields.createdAt,
    passwordHistory: [],
    siteHasNoTwoFactor: false,
    ...fields
  }
}

export function createPasskeyContent(
  fields: WithDefaults<
    PasskeyContent,
    | 'createdAt'
    | 'rpId'
    | 'userName'
    | 'userHandle'
    | 'credentialId'
    | 'algorithm'
    | 'privateKey'
  >
): PasskeyContent {
  return {
    type: 'passkey',
    tags: [],
    travelSafe: false,
    trashedAt: null,
    ...fields
  }
}

export function createNoteContent(
  fields: WithDefaults<NoteContent, 'createdAt' | 'title'>
): NoteContent {
  return {
    type: 'note',
    tags: [],
    travelSafe: false,
    trashedAt: null,
    kind: 'note',
    body: '',
    codes: [],
    otpEntryId: null,
    ...fields
  }
}
