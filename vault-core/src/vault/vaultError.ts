export type VaultErrorCode =
  /** The data was written by a later release. Nothing has been changed. */
  | 'newer_format'
  | 'locked'
  /** Another process has erased or replaced the session's vault. */
  | 'vault_erased'
  | 'item_not_found'
  | 'last_unlock_method'
  /** A protection needs a master password, or depends on the one that is set. */
  | 'password_required'
  /** The action is blocked while travel mode is on. */
  | 'travel_mode'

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

/** Matches the messages of SQLITE_FULL and of a failed file write, because the libraries expose no result code. */
export function isDiskFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    /disk is full|ENOSPC|no space left|enough space/i.test(error.message)
  )
}
