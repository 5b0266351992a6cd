import { useLingui } from '@lingui/react/macro'
import { FeatureRow } from '../../components/FeatureRow'

interface ProtectionLimitsProps {
  protection: string
  limit: string
}

/** What a feature holds against, and what it does not. */
export function ProtectionLimits({ protection, limit }: ProtectionLimitsProps) {
  const { t } = useLingui()
  return (
    <>
      <FeatureRow
        icon="shield-check-outline"
        title={t`Protects against`}
        text={protection}
      />
      <FeatureRow
        icon="shield-off-outline"
        tone="warning"
        title={t`Doesn’t protect against`}
        text={limit}
      />
    </>
  )
}
