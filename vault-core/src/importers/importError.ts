export type ImportErrorCode =
  | 'empty_file'
  | 'file_too_large'
  | 'too_many_items'
  | 'not_utf8'
  | 'unknown_format'
  | 'wrong_source'
  | 'not_backup'
  | 'damaged_file'
  | 'newer_version'
  | 'password_required'
  | 'wrong_password'
  | 'kdf_cost_too_high'
  | 'kdf_failed'
  | 'encrypted_zip'
  | 'unsupported_encryption'
  | 'account_restricted'
  | 'not_migration_uri'
  | 'batch_id_mismatch'

/** Rejects a whole import or backup file. `message` never contains the file's content. */
export class ImportError extends Error {
  readonly code: ImportErrorCode

  constructor(code: ImportErrorCode, message: string) {
    super(message)
    this.name = 'ImportError'
    this.code = code
  }
}

/** Parsers and decoders throw their own errors, whose messages can quote a secret, so only the name is kept. */
export function toImportError(error: unknown): ImportError {
  if (error instanceof ImportError) return error
  const name = error instanceof Error ? error.name : typeof error
  return new ImportError('damaged_file', `parsing failed with ${name}`)
}
