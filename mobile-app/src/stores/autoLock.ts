import { VAULT_SETTINGS } from '@sixfold/vault-core/vault/settings'
import { isVaultError } from '@sixfold/vault-core/vault/vaultError'
import type { AppLifecycleState } from '../services/appLifecycle'
import { getLockStore } from './lockStore'
import type { SessionScope } from './scopes'
import { isSystemPickerOpen } from './systemPicker'

const MIN_PICKER_TIMEOUT_MS = 30_000

interface AutoLockCallbacks {
  /** The vault stays open until this has settled, unless the app returns after the timeout. */
  onBackground(): Promise<void>
  /** The app has returned before the timeout. */
  onResume(): Promise<void>
  onError(error: unknown): void
}

/** Locks the vault once the app has been in the background for `autoLockSec`. Returns the function that stops watching. */
export function watchAutoLock(
  { app, services, session }: SessionScope,
  callbacks: AutoLockCallbacks
): () => void {
  const { appLifecycle, clock } = services
  let lockUptime: number | null = null
  let timer: ReturnType<typeof setTimeout> | undefined

  function lockVault(): void {
    if (!session.isLocked) getLockStore(app).getState().lock('system')
  }

  function lockIfDue(): void {
    if (lockUptime !== null && clock.getUptime() >= lockUptime) lockVault()
  }

  async function handleBackground(): Promise<void> {
    const { autoLockSec } = session.getDocument(VAULT_SETTINGS)
    const timeoutMs = Math.max(
      autoLockSec * 1000,
      isSystemPickerOpen() ? MIN_PICKER_TIMEOUT_MS : 0
    )
    lockUptime = clock.getUptime() + timeoutMs
    try {
      await callbacks.onBackground()
    } finally {
      // The system usually suspends this timer. The check on resume is the one that counts.
      timer = setTimeout(lockIfDue, timeoutMs)
      lockIfDue()
    }
  }

  async function handleResume(): Promise<void> {
    clearTimeout(timer)
    lockIfDue()
    lockUptime = null
    if (session.isLocked) return
    // The AutoFill extension may have written to the vault.
    await session.refresh()
    await callbacks.onResume()
  }

  function handleError(error: unknown): void {
    if (isVaultError(error, 'vault_erased')) lockVault()
    else callbacks.onError(error)
  }

  function handleStateChange(state: AppLifecycleState): void {
    if (state === 'background' && lockUptime === null)
      handleBackground().catch(handleError)
    // iOS passes through `inactive` on its way back. Leaving `active` for it, as a prompt does, starts nothing.
    if (state === 'inactive') lockIfDue()
    if (state === 'active' && lockUptime !== null)
      handleResume().catch(handleError)
  }

  // An unlock can finish after the user has left the app.
  handleStateChange(appLifecycle.getState())
  const unsubscribe = appLifecycle.subscribe(handleStateChange)
  return () => {
    clearTimeout(timer)
    unsubscribe()
  }
}
