export type VaultErrorCode =
  /** The data was written by a later release. Nothing has been changed. */
  | 'newer_format'
  | 'locked'
  /** Another process has erased or replaced the session's vault. */
  | 'vault_erased'
  | 'item_not_found'
  | 'last_unlock_method'

export class VaultError extends Error {
  readonly code: VaultErrorCode

  constructor(code: VaultErrorCode, message: string) {
    super(message)
    this.name = 'VaultError'
    this.code = code
  }
}

export function isVaultError(error: unknown, code: VaultErrorCode): boolean {
  return error instanceof VaultError && error.code === code
}

/** SQLite's message for SQLITE_FULL. The drivers expose no result code. */
export function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('disk is full')
}
