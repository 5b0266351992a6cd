import { useLingui } from '@lingui/react/macro'
import { getStrengthLevel } from '@sixfold/vault-core/passwords/strength'
import { StrengthMeter } from './StrengthMeter'

/** The meter for a password of `entropyBits`. Null shows it empty. */
export function PasswordStrength({
  entropyBits
}: {
  entropyBits: number | null
}) {
  const { t } = useLingui()
  if (entropyBits === null)
    return <StrengthMeter level={0} label={t`Strength`} />

  const level = getStrengthLevel(entropyBits)
  const labels = { 1: t`Too weak`, 2: t`Fair`, 3: t`Strong`, 4: t`Very strong` }
  const bitCount = Math.floor(entropyBits)
  return (
    <StrengthMeter
      level={level}
      label={labels[level]}
      detail={t`${bitCount} bits`}
    />
  )
}
