import { useLingui } from '@lingui/react/macro'
import Svg, { Circle, Path } from 'react-native-svg'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { Logo } from '../../components/Logo'
import { StackIllustration } from '../../components/StackIllustration'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useTheme } from '../../theme'

const DOT_POSITIONS = [6, 19, 32, 52, 65, 78]

export function NoCodes() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  return (
    <EmptyState
      illustration={<CodeIllustration />}
      title={t`No accounts yet`}
      message={t`Scan the QR code that a website shows when you turn on two-factor sign-in.`}
    >
      <Button
        icon="qrcode-scan"
        label={t`Scan`}
        onPress={() => navigation.navigate('ScanCode')}
      />
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label={t`Import`}
        onPress={() => navigation.navigate('Import')}
      />
      <Button
        variant="text"
        label={t`Enter a setup key`}
        onPress={() => navigation.navigate('AddCode')}
      />
    </EmptyState>
  )
}

function CodeIllustration() {
  const { colors } = useTheme()
  return (
    <StackIllustration>
      <Logo size={38} />
      <Svg width={108} height={6} fill={colors.primary}>
        {DOT_POSITIONS.map((x) => (
          <Circle key={x} cx={x} cy={3} r={2.5} />
        ))}
      </Svg>
      <Svg width={28} height={28} fill="none">
        <Circle cx={14} cy={14} r={12} stroke={colors.border} strokeWidth={3} />
        <Path
          d="M14 2a12 12 0 1 1-11.4 15.7"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </StackIllustration>
  )
}
