import { useLingui } from '@lingui/react/macro'
import { useTemporaryFlag } from '../../components/useTemporaryFlag'
import { useIdentityChecks } from '../../stores/identityStore'
import { useVaultSettings } from '../../stores/vaultHooks'

/** Long enough to read a long note or to type a code. */
const REVEAL_MS = 300_000

/** A note opens revealed unless the reveal guard is on. `revealNote` resolves to whether it is revealed. */
export function useNoteReveal(noteId: string) {
  const { t } = useLingui()
  const { authorizeSecretAccess } = useIdentityChecks()
  const { revealNeedsBiometric } = useVaultSettings()
  const [isAuthorized, setIsAuthorized] = useTemporaryFlag(noteId, REVEAL_MS)
  const isRevealed = isAuthorized || !revealNeedsBiometric

  async function revealNote(): Promise<boolean> {
    if (isRevealed) return true
    const isConfirmed = await authorizeSecretAccess(
      t`Confirm it’s you to reveal`
    )
    setIsAuthorized(isConfirmed)
    return isConfirmed
  }

  return { isRevealed, revealNote }
}
