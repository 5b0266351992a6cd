import { base64urlnopad } from '@scure/base'
import type { CryptoProvider } from '../crypto/cryptoProvider'
import { generateShortId, generateUuid } from '../crypto/generateId'
import { MAX_NOTE_LENGTH } from '../notes/noteForm'
import { parseOtpAccount, type OtpAccount } from '../otp/otpAccount'
import { OtpError } from '../otp/otpError'
import {
  createLoginContent,
  createNoteContent,
  createOtpItem,
  createPasskeyContent
} from '../vault/itemContent'
import type { NewItem } from '../vault/items'
import { getHost } from './getHost'
import type {
  ExtraField,
  RowReader,
  SkipReason,
  SourceLogin,
  SourcePasskey,
  SourceRecord
} from './importer'
import { decodeBase64 } from './parsing/fields'
import { parseTotpField } from './parsing/totpField'

const PRIVATE_KEY_LENGTH = 32

export interface SkippedRow {
  /** The position among the file's records, from 1. It identifies a row that has no title. */
  rowNumber: number
  title: string
  reason: SkipReason
  detail: string
}

/** Turns source records into vault items, and keeps a reason for everything that it leaves out. */
export class ItemCollector {
  readonly items: NewItem[] = []
  readonly skippedRows: SkippedRow[] = []
  private readonly otpIdsByLinkKey = new Map<string, string>()
  private readonly crypto: CryptoProvider
  private readonly importTime: number
  private rowNumber = 0

  constructor(crypto: CryptoProvider, importTime: number) {
    this.crypto = crypto
    this.importTime = importTime
  }

  addRow(readRow: RowReader): void {
    this.rowNumber += 1
    let records: SourceRecord[]
    try {
      records = [readRow()].flat()
    } catch {
      records = [{ skip: { reason: 'malformed_row' } }]
    }
    for (const record of records) this.addRecord(record)
  }

  private addRecord(record: SourceRecord): void {
    const title = record.title?.trim() ?? ''
    if (record.skip) {
      this.skipRow(title, record.skip.reason, record.skip.detail)
      return
    }
    const { accounts, invalidFields } = this.parseAccounts(record, title)
    const notes = joinNotes(record.notes ?? '', [
      ...(record.extraFields ?? []),
      ...invalidFields
    ])

    let otpEntryId = this.getLinkedOtpId(record)
    for (const [index, account] of accounts.entries()) {
      const id = (index === 0 && otpEntryId) || generateUuid(this.crypto)
      otpEntryId ??= id
      const otpItem = createOtpItem(account, {
        ...this.getCommonFields(record),
        // A pinned code appears in widgets, which a favourite login does not ask for.
        pinned: !record.login && (record.pinned ?? false),
        notes: record.login || record.note ? '' : notes
      })
      this.items.push({ ...otpItem, id })
    }
    const fields = { title, notes, otpEntryId }
    if (record.login) this.addLogin(record, record.login, fields)
    else if (record.note) this.addNote(record, fields)
    for (const passkey of record.passkeys ?? [])
      this.addPasskey(record, passkey)
  }

  private parseAccounts(record: SourceRecord, title: string) {
    const accounts: OtpAccount[] = []
    const invalidFields: ExtraField[] = []
    for (const raw of record.otpAccounts ?? []) {
      try {
        accounts.push(parseOtpAccount(raw))
      } catch (error) {
        this.skipOtp(raw.issuer || raw.label || title, error)
      }
    }
    const fallback = {
      issuer: title,
      label: record.login?.username ?? record.username ?? ''
    }
    for (const value of record.totpFields ?? []) {
      if (value.trim() === '') continue
      try {
        accounts.push(parseTotpField(value, fallback))
      } catch (error) {
        this.skipOtp(title, error)
        invalidFields.push({ name: 'TOTP', value })
      }
    }
    return { accounts, invalidFields }
  }

  private addLogin(
    record: SourceRecord,
    login: SourceLogin,
    fields: LinkedFields
  ): void {
    const urls = removeBlanksAndRepeats(login.urls)
    const commonFields = this.getCommonFields(record)
    this.items.push({
      content: createLoginContent({
        ...commonFields,
        ...login,
        ...fields,
        title: fields.title || getHost(urls[0] ?? '') || login.username,
        urls,
        passwordChangedAt: login.passwordChangedAt ?? commonFields.createdAt
      })
    })
  }

  private addNote(
    record: SourceRecord,
    { title, notes, otpEntryId }: LinkedFields
  ): void {
    if (notes.length > MAX_NOTE_LENGTH) {
      this.skipRow(title, 'note_too_long')
      return
    }
    const backupCodes = record.note?.backupCodes
    const codes = (backupCodes ?? []).map((code) => ({
      ...code,
      id: generateShortId(this.crypto)
    }))
    this.items.push({
      usedCodeIds: codes.filter(({ used }) => used).map(({ id }) => id),
      content: createNoteContent({
        ...this.getCommonFields(record),
        kind: backupCodes ? 'backupCodes' : 'note',
        title,
        body: notes,
        codes: codes.map(({ id, value }) => ({ id, value })),
        otpEntryId
      })
    })
  }

  private addPasskey(record: SourceRecord, passkey: SourcePasskey): void {
    const commonFields = this.getCommonFields(record)
    try {
      this.items.push({
        content: createPasskeyContent({
          ...commonFields,
          ...parsePasskey(passkey),
          createdAt: passkey.createdAt ?? commonFields.createdAt
        })
      })
    } catch {
      this.skipRow(passkey.rpId || (record.title ?? ''), 'unsupported_passkey')
    }
  }

  private getCommonFields(record: SourceRecord) {
    return {
      tags: removeBlanksAndRepeats(record.tags ?? []),
      travelSafe: record.travelSafe ?? false,
      createdAt: record.createdAt ?? this.importTime
    }
  }

  private getLinkedOtpId({ otpLinkKey }: SourceRecord): string | null {
    if (!otpLinkKey) return null
    const id = this.otpIdsByLinkKey.get(otpLinkKey) ?? generateUuid(this.crypto)
    this.otpIdsByLinkKey.set(otpLinkKey, id)
    return id
  }

  private skipOtp(title: string, error: unknown): void {
    if (!(error instanceof OtpError)) throw error
    this.skipRow(title, error.code, error.value)
  }

  private skipRow(title: string, reason: SkipReason, detail = ''): void {
    this.skippedRows.push({ rowNumber: this.rowNumber, title, reason, detail })
  }
}

interface LinkedFields {
  title: string
  notes: string
  otpEntryId: string | null
}

function parsePasskey(passkey: SourcePasskey) {
  const { algorithm, privateKey } = passkey.readKey()
  if (privateKey.length !== PRIVATE_KEY_LENGTH) {
    throw new Error(
      `privateKey must be ${PRIVATE_KEY_LENGTH} bytes, received ${privateKey.length}`
    )
  }
  if (!passkey.rpId || !passkey.credentialId) {
    throw new Error('rpId and credentialId must not be empty')
  }
  return {
    rpId: passkey.rpId,
    userName: passkey.userName,
    userHandle: base64urlnopad.encode(decodeBase64(passkey.userHandle)),
    credentialId: base64urlnopad.encode(decodeBase64(passkey.credentialId)),
    algorithm,
    privateKey: base64urlnopad.encode(privateKey)
  }
}

function joinNotes(notes: string, extraFields: ExtraField[]): string {
  const lines = extraFields
    .filter(({ value }) => value.trim() !== '')
    .map(({ name, value }) =>
      name.trim() ? `${name.trim()}: ${value}` : value
    )
  return [notes, lines.join('\n')].filter(Boolean).join('\n\n')
}

function removeBlanksAndRepeats(values: (string | undefined)[]): string[] {
  const trimmedValues = values.map((value) => value?.trim() ?? '')
  return [...new Set(trimmedValues.filter(Boolean))]
}
