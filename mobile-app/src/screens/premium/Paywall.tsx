import { useLingui } from '@lingui/react/macro'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import { PremiumFeatures } from './PremiumFeatures'

/** With `onClose` it is a screen of its own. Without, it fills a tab. */
export function Paywall({ onClose }: { onClose?: () => void }) {
  const { t } = useLingui()
  return (
    <Screen onClose={onClose} isTab={!onClose}>
      <Text role="heading" variant="title">{t`Sixfold Premium`}</Text>
      <PremiumFeatures />
    </Screen>
  )
}
