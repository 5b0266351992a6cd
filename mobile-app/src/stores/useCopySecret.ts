import { t } from '@lingui/core/macro'
import { VAULT_SETTINGS } from '@sixfold/vault-core/vault/settings'
import { useCallback } from 'react'
import { getIdentityStore } from './identityStore'
import { useSessionScope } from './scopes'

/**
 * The only way that vault content reaches the clipboard. `getText` runs after the identity check, so a code is
 * current when it is copied. Resolves to whether the text was copied.
 */
export function useCopySecret(): (
  getText: () => string | Promise<string>
) => Promise<boolean> {
  const scope = useSessionScope()
  return useCallback(
    async (getText) => {
      const { services, session } = scope
      if (
        !(await getIdentityStore(scope)
          .getState()
          .authorizeSecretAccess(t`Confirm it’s you to copy`))
      )
        return false
      await services.clipboard.writeSensitiveText(
        await getText(),
        session.getDocument(VAULT_SETTINGS).clipboardClearSec
      )
      services.haptics.play('tick')
      return true
    },
    [scope]
  )
}
