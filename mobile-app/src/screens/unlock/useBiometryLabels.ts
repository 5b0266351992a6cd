import { useLingui } from '@lingui/react/macro'
import type { IconName } from '../../components/Icon'
import { useBiometryType } from '../../stores/deviceStore'

interface BiometryLabels {
  icon: IconName
  /** Stands alone, as a title. */
  name: string
  useLabel: string
  unlockLabel: string
  revealLabel: string
}

/** Whole phrases for each sensor, since a name inside a sentence does not translate. */
export function useBiometryLabels(): BiometryLabels {
  const { t } = useLingui()
  const biometryType = useBiometryType()

  if (biometryType === 'faceId' || biometryType === 'touchId') {
    const sensor = biometryType === 'faceId' ? 'Face ID' : 'Touch ID'
    return {
      icon: biometryType === 'faceId' ? 'face-recognition' : 'fingerprint',
      name: sensor,
      useLabel: t`Use ${sensor}`,
      unlockLabel: t`Unlock with ${sensor}`,
      revealLabel: t`${sensor} to reveal or copy`
    }
  }
  if (biometryType === 'fingerprint') {
    return {
      icon: 'fingerprint',
      name: t`Fingerprint`,
      useLabel: t`Use fingerprint`,
      unlockLabel: t`Unlock with fingerprint`,
      revealLabel: t`Fingerprint to reveal or copy`
    }
  }
  return {
    icon: biometryType === 'face' ? 'face-recognition' : 'fingerprint',
    name: t`Biometrics`,
    useLabel: t`Use biometrics`,
    unlockLabel: t`Unlock with biometrics`,
    revealLabel: biometryType
      ? t`Biometrics to reveal or copy`
      : t`Confirm to reveal or copy`
  }
}
