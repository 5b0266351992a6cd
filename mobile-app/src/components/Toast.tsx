import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'
import { createThemedStyles, radii, sizes, spacing } from '../theme'
import { Icon } from './Icon'
import { Text } from './Text'

const TOAST_TYPES = {
  success: { icon: 'check-circle', color: 'primary', durationMs: 2500 },
  info: { icon: 'information-outline', color: 'textMuted', durationMs: 4000 },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 6000 }
} as const

type ToastType = keyof typeof TOAST_TYPES

/** Clears the tab bar and a footer's button. */
const BOTTOM_OFFSET = 76

export function showToast(message: string, type: ToastType = 'success') {
  Toast.show({
    type,
    text1: message,
    visibilityTime: TOAST_TYPES[type].durationMs
  })
  AccessibilityInfo.announceForAccessibility(message)
}

/** Call on lock, since a message can name an item. */
export function hideToast() {
  Toast.hide()
}

function createRenderer(type: ToastType): ToastConfig[string] {
  return ({ text1, isVisible }) =>
    isVisible && <ToastCard type={type} message={text1} />
}

const toastConfig: ToastConfig = {
  success: createRenderer('success'),
  info: createRenderer('info'),
  error: createRenderer('error')
}

/** Render once, after the SheetHost. */
export function ToastHost() {
  const insets = useSafeAreaInsets()
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  )
}

function ToastCard({ type, message }: { type: ToastType; message?: string }) {
  const styles = useStyles()
  const { icon, color } = TOAST_TYPES[type]
  return (
    <View role="status" style={styles.card}>
      <Icon name={icon} size={20} color={color} />
      <Text style={styles.message}>{message}</Text>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    maxWidth: '92%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surfaceRaised
  },
  message: { flexShrink: 1 }
}))
