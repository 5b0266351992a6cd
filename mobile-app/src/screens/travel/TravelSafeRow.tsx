import { useLingui } from '@lingui/react/macro'
import { editItems } from '@sixfold/vault-core/vault/itemOperations'
import { getItemTitle, type Item } from '@sixfold/vault-core/vault/items'
import { useState } from 'react'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { SwitchRow } from '../../components/ListRow'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useSession } from '../../stores/scopes'
import { useRequirePremium } from '../premium/useRequirePremium'
import { useIsTravelModeOn } from './useTravelMode'

/** The travel-safe switch on an item's detail screen. */
export function TravelSafeRow({ item }: { item: Item }) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const isTravelling = useIsTravelModeOn()
  const requirePremium = useRequirePremium()
  const [isConfirming, setIsConfirming] = useState(false)
  const title = getItemTitle(item)

  const [saveChoice] = useAsyncAction(async (travelSafe: boolean) => {
    setIsConfirming(false)
    await editItems(session, [item.id], { travelSafe })
    if (isTravelling && !travelSafe) navigation.goBack()
  })

  function requestChange(travelSafe: boolean) {
    if (isTravelling && !travelSafe) setIsConfirming(true)
    else if (isTravelling || !travelSafe || requirePremium())
      saveChoice(travelSafe)
  }

  return (
    <>
      <SwitchRow
        icon="airplane"
        title={t`Travel-safe`}
        subtitle={t`Stays on this phone in travel mode`}
        isOn={item.travelSafe}
        onChange={requestChange}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t`Take ${title} off this phone?`}
        message={t`It leaves at the next sync, and comes back when you turn travel mode off.`}
        confirmLabel={t`Take it off`}
        onConfirm={() => saveChoice(false)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
