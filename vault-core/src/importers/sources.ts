export const AUTHENTICATOR_SOURCES = [
  'googleAuthenticator',
  'twoFas',
  'aegis',
  'andOtp',
  'bitwardenAuthenticator',
  'enteAuth',
  'freeOtp',
  'freeOtpPlus',
  'lastPassAuthenticator',
  'protonAuthenticator',
  'raivo',
  'steam',
  'stratum',
  'winAuth',
  'uriList'
] as const

export const PASSWORD_MANAGER_SOURCES = [
  'onePassword',
  'applePasswords',
  'bitwarden',
  'chrome',
  'dashlane',
  'firefox',
  'keePassXc',
  'lastPass',
  'protonPass',
  'credentialExchange'
] as const

export type ImportSource =
  | (typeof AUTHENTICATOR_SOURCES)[number]
  | (typeof PASSWORD_MANAGER_SOURCES)[number]
