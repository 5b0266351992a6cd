import { useLingui } from '@lingui/react/macro'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { CodeText } from '../../components/live-code/CodeText'
import { Logo } from '../../components/Logo'
import { StackIllustration } from '../../components/StackIllustration'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useTheme } from '../../theme'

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
      <View style={styles.code}>
        <CodeText code={null} length={6} fontSize={20} />
      </View>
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

const styles = StyleSheet.create({ code: { flex: 1 } })
