import type { HashAlgorithm } from '../crypto/cryptoProvider'
import { decodeBase32, encodeBase32, isBase32 } from './base32'
import { OtpError } from './otpError'

export const OTP_TYPES = ['totp', 'hotp', 'steam'] as const
export const OTP_ALGORITHMS = ['SHA1', 'SHA256', 'SHA512'] as const
export type OtpType = (typeof OTP_TYPES)[number]

export interface OtpParameters {
  otpType: OtpType
  /** Canonical Base32, as `parseOtpAccount` returns it: upper case, unpadded, with no stray bits. */
  secret: string
  algorithm: HashAlgorithm
  digits: number
  /** Seconds. HOTP ignores it. */
  period: number
}

export interface OtpAccount extends OtpParameters {
  issuer: string
  label: string
  counter: number
}

/** An account as a URI or another app describes it. An absent, null or empty value takes its default. */
export interface RawOtpAccount {
  otpType?: string | null
  issuer?: string | null
  label?: string | null
  secret?: string | null
  algorithm?: string | null
  digits?: string | number | null
  period?: string | number | null
  counter?: string | number | null
}

export const DEFAULT_DIGITS = 6
export const DEFAULT_PERIOD = 30
const STEAM_PARAMETERS = {
  algorithm: 'SHA1',
  digits: 5,
  period: 30
} as const

/** What the manual form accepts. A scanned or imported value outside these is unusual, and needs confirmation. */
export const USUAL_LIMITS = {
  minSecretLength: 16,
  digits: { min: 6, max: 8 },
  period: { min: 15, max: 120 }
}

const SUPPORTED_LIMITS = {
  digits: { min: 1, max: 10 },
  period: { min: 1, max: 86_400 }
}

/** Applies defaults and validates. It never clamps a value, which would give wrong codes. Throws OtpError. */
export function parseOtpAccount(raw: RawOtpAccount): OtpAccount {
  const otpType = parseOtpType(raw.otpType || 'totp')
  const identity = {
    otpType,
    issuer: raw.issuer?.trim() ?? '',
    label: raw.label?.trim() ?? '',
    secret: parseSecret(raw.secret ?? '')
  }
  if (otpType === 'steam')
    return { ...identity, ...STEAM_PARAMETERS, counter: 0 }
  return {
    ...identity,
    algorithm: parseAlgorithm(raw.algorithm || 'SHA1'),
    digits: parseBoundedInteger('digits', raw.digits, DEFAULT_DIGITS),
    period:
      otpType === 'totp'
        ? parseBoundedInteger('period', raw.period, DEFAULT_PERIOD)
        : DEFAULT_PERIOD,
    counter: otpType === 'hotp' ? parseCounter(raw.counter) : 0
  }
}

export type UnusualSetting =
  | 'short_secret'
  | 'unusual_digits'
  | 'unusual_period'

export function findUnusualSettings(
  parameters: OtpParameters
): UnusualSetting[] {
  const { otpType, secret, digits, period } = parameters
  const settings: UnusualSetting[] = []
  if (secret.length < USUAL_LIMITS.minSecretLength)
    settings.push('short_secret')
  if (otpType !== 'steam' && !isInRange(digits, USUAL_LIMITS.digits))
    settings.push('unusual_digits')
  if (otpType === 'totp' && !isInRange(period, USUAL_LIMITS.period))
    settings.push('unusual_period')
  return settings
}

/** Two accounts are duplicates when this key is equal. */
export function getOtpDuplicateKey(account: {
  secret: string
  label: string
}): string {
  return `${account.secret}:${account.label}`
}

export function isInRange(
  value: number,
  range: { min: number; max: number }
): boolean {
  return value >= range.min && value <= range.max
}

function parseOtpType(name: string): OtpType {
  const otpType = OTP_TYPES.find(
    (candidate) => candidate === name.toLowerCase()
  )
  if (otpType) return otpType
  throw new OtpError(
    'unsupported_type',
    `otpType must be totp, hotp or steam, received ${name}`,
    name
  )
}

function parseAlgorithm(name: string): HashAlgorithm {
  const normalizedName = name.trim().toUpperCase().replace('-', '')
  const algorithm = OTP_ALGORITHMS.find(
    (candidate) => candidate === normalizedName
  )
  if (algorithm) return algorithm
  throw new OtpError(
    'unsupported_algorithm',
    `algorithm must be SHA1, SHA256 or SHA512, received ${name}`,
    name
  )
}

function parseSecret(text: string): string {
  if (text.trim() === '')
    throw new OtpError('missing_secret', 'secret is empty')
  const bytes = isBase32(text) ? decodeBase32(text) : null
  if (!bytes?.length)
    throw new OtpError(
      'invalid_secret',
      'secret must be Base32 of at least one byte'
    )
  return encodeBase32(bytes)
}

function parseInteger(
  value: RawOtpAccount['digits'],
  defaultValue: number
): number {
  const text = String(value ?? '').trim()
  if (text === '') return defaultValue
  return /^-?\d+$/.test(text) ? Number(text) : NaN
}

function parseBoundedInteger(
  name: 'digits' | 'period',
  value: RawOtpAccount['digits'],
  defaultValue: number
): number {
  const integer = parseInteger(value, defaultValue)
  const range = SUPPORTED_LIMITS[name]
  if (isInRange(integer, range)) return integer
  throw new OtpError(
    `invalid_${name}`,
    `${name} must be ${range.min}-${range.max}, received ${value}`,
    String(value)
  )
}

function parseCounter(value: RawOtpAccount['counter']): number {
  const counter = parseInteger(value, 0)
  // Some apps write -1 for a token that has produced no code yet.
  if (Number.isSafeInteger(counter)) return Math.max(counter, 0)
  throw new OtpError(
    'invalid_counter',
    `counter must be an integer below 2^53, received ${value}`,
    String(value)
  )
}
