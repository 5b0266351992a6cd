import type {
  AssertionCredential,
  RegistrationCredential
} from '../passkeys/authenticator'

/** Native code maps each reason to its platform's error. */
export type CancelReason =
  | 'userCancelled'
  | 'malformed'
  | 'notFound'
  | 'excluded'
  | 'unsupportedAlgorithm'
  | 'untrustedCaller'

export type SheetReply =
  | { kind: 'password'; username: string; password: string }
  | { kind: 'code'; code: string }
  /** `index` is a position in the request's `fields`. */
  | { kind: 'form'; values: { index: number; value: string }[] }
  | { kind: 'saved' }
  | { kind: 'registration'; credential: RegistrationCredential }
  | { kind: 'assertion'; credential: AssertionCredential }
  | { kind: 'cancel'; reason: CancelReason }
