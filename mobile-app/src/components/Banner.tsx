import { Pressable, StyleSheet, View } from 'react-native'
import { opacities, radii, sizes, spacing, tones, useTheme } from '../theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

const BANNER_TONES = {
  info: { ...tones.primary, icon: 'information-outline' },
  warning: { ...tones.warning, icon: 'alert-outline' },
  danger: { ...tones.danger, icon: 'alert-circle-outline' }
} as const

interface BannerProps {
  tone?: keyof typeof BANNER_TONES
  icon?: IconName
  title?: string
  message: string
  action?: { label: string; onPress: () => void }
}

export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  action
}: BannerProps) {
  const { colors } = useTheme()
  const { foreground, background, icon: defaultIcon } = BANNER_TONES[tone]
  const spokenText = title ? `${title}. ${message}` : message
  useAnnouncement(tone === 'danger' ? spokenText : null)

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? defaultIcon} size={20} color={foreground} />
      <View style={styles.text}>
        {title ? (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption">{message}</Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <Text variant="bodyStrong" color={foreground}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card
  },
  text: { flex: 1, gap: 2 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingVertical: 10,
    marginTop: -spacing.xs,
    marginBottom: -10
  },
  pressed: { opacity: opacities.pressed }
})
