import { useLingui } from '@lingui/react/macro'
import { AUTOFILL_SETTINGS } from '@sixfold/vault-core/autofill/suggestions'
import { useEffect } from 'react'
import { SwitchRow } from '../../components/ListRow'
import { reportError } from '../../components/reportError'
import { Section } from '../../components/Section'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useSessionScope } from '../../stores/scopes'
import {
  disableSuggestions,
  publishSuggestions
} from '../../stores/suggestions'
import { useDocument } from '../../stores/vaultHooks'
import { useRequirePremium } from '../premium/useRequirePremium'

export function SuggestionsSection({
  isProviderEnabled
}: {
  isProviderEnabled: boolean
}) {
  const { t } = useLingui()
  const scope = useSessionScope()
  const requirePremium = useRequirePremium()
  const { hasSuggestions } = useDocument(AUTOFILL_SETTINGS)

  // The system accepts suggestions only from an enabled provider.
  useEffect(() => {
    if (isProviderEnabled) publishSuggestions(scope).catch(reportError)
  }, [scope, isProviderEnabled])

  const [setSuggestions] = useAsyncAction(async (isOn: boolean) => {
    if (!isOn) await disableSuggestions(scope)
    else if (requirePremium())
      await scope.session.updateDocument(AUTOFILL_SETTINGS, () => ({
        hasSuggestions: true
      }))
  })

  return (
    <Section
      label={t`Suggestions`}
      footnote={t`Your phone gets a list of your websites and usernames, and shows them even while Sixfold is locked. Passwords, codes and passkeys stay in the vault.`}
    >
      <SwitchRow
        icon="keyboard-outline"
        title={t`Suggest above the keyboard`}
        isOn={hasSuggestions}
        onChange={setSuggestions}
      />
    </Section>
  )
}
