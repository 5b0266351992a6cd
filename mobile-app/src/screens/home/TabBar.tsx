import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { Pressable, View } from 'react-native'
import { MAX_BAR_FONT_SCALE } from '../../components/fontScaling'
import { Text } from '../../components/Text'
import { createThemedStyles, opacities, radii, sizes } from '../../theme'
import { spacing, useTheme } from '../../theme'

export function TabBar({
  state,
  descriptors,
  navigation,
  insets
}: BottomTabBarProps) {
  const styles = useStyles()
  const { colors } = useTheme()

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) }
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]!.options
          const isSelected = index === state.index
          const color = isSelected ? 'primary' : 'textMuted'

          function selectTab() {
            navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true
            })
            if (!isSelected) navigation.navigate(route.name)
          }

          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={title}
              onPress={selectTab}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                {tabBarIcon?.({
                  focused: isSelected,
                  color: colors[color],
                  size: sizes.icon
                })}
              </View>
              <Text
                variant="label"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.label}
              >
                {title}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background
  },
  tabs: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row'
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    paddingTop: 6,
    paddingBottom: 2
  },
  pressed: { opacity: opacities.pressed },
  pill: {
    minWidth: 60,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full
  },
  selectedPill: { backgroundColor: colors.primaryContainer },
  label: { fontSize: 12, lineHeight: 16 }
}))
