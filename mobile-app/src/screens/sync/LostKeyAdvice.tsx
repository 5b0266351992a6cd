import { useLingui } from '@lingui/react/macro'
import { FeatureRow } from '../../components/FeatureRow'

export function LostKeyAdvice() {
  const { t } = useLingui()
  return (
    <>
      <FeatureRow
        icon="cellphone-key"
        title={t`Look on another device`}
        text={t`Any phone that syncs shows it under Settings, Sync, “Sync key”.`}
      />
      <FeatureRow
        icon="note-text-outline"
        title={t`Look for the copy you saved`}
        text={t`It has eight groups of four letters and digits.`}
      />
    </>
  )
}
