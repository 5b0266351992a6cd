import { useLingui } from '@lingui/react/macro'
import { StyleSheet, View } from 'react-native'
import QrCodeSvg from 'react-native-qrcode-svg'
import { fixedColors, radii, spacing } from '../theme'
import { Banner } from './Banner'

/** The capacity of the largest QR code at error correction level M. */
const MAX_BYTE_LENGTH = 2331

interface QrCodeProps {
  value: string
  /** What a screen reader announces. */
  label: string
  size?: number
}

/** Always dark on white with a quiet zone, which every scanner reads. */
export function QrCode({ value, label, size = 224 }: QrCodeProps) {
  const { t } = useLingui()
  if (new TextEncoder().encode(value).length > MAX_BYTE_LENGTH)
    return (
      <Banner tone="warning" message={t`This is too long for a QR code.`} />
    )

  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QrCodeSvg
        value={value}
        size={size}
        ecl="M"
        color={fixedColors.ink}
        backgroundColor={fixedColors.white}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: fixedColors.white
  }
})
