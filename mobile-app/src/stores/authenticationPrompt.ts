import { t } from '@lingui/core/macro'
import type { AuthenticationPrompt } from '@sixfold/vault-core/platform/keystore'

export function createAuthenticationPrompt(
  title: string
): AuthenticationPrompt {
  return { title, cancelLabel: t`Cancel` }
}
