import type { ReactNode } from 'react'
import { Pressable, View, type PressableProps } from 'react-native'
import { createThemedStyles, opacities, sizes, spacing } from '../theme'
import { useIsTextLarge } from './fontScaling'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

export interface RowContentProps {
  title: string
  subtitle?: string
  icon?: IconName
  /** An ItemIcon or an IconTile. It makes the title bold. */
  leading?: ReactNode
  value?: string
  /** A Badge or another element that is not interactive. */
  trailing?: ReactNode
  isDanger?: boolean
  isDisabled?: boolean
  /** Truncates the title and the subtitle, for text that the user wrote. */
  isSingleLine?: boolean
}

interface RowLayoutProps extends RowContentProps {
  indicator?: ReactNode
  /** Makes the whole row one control. */
  control?: Pick<
    PressableProps,
    'role' | 'aria-checked' | 'aria-expanded' | 'onPress' | 'onLongPress'
  >
}

/** The layout behind ListRow, SwitchRow and ChoiceRow. */
export function RowLayout({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  indicator,
  isDanger = false,
  isDisabled = false,
  isSingleLine = false,
  control
}: RowLayoutProps) {
  const styles = useStyles()
  const isStacked = useIsTextLarge()
  const numberOfLines = isSingleLine ? 1 : undefined
  const details = (
    <>
      {value ? (
        <Text
          color="textMuted"
          style={!isStacked && { maxWidth: subtitle ? '30%' : '55%' }}
        >
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  )
  const content = (
    <>
      {icon && <Icon name={icon} color={isDanger ? 'danger' : 'textMuted'} />}
      {leading}
      <View style={styles.text}>
        <Text
          variant={leading ? 'bodyStrong' : 'body'}
          color={isDanger ? 'danger' : 'text'}
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={numberOfLines}
          >
            {subtitle}
          </Text>
        ) : null}
        {isStacked && <View style={styles.stackedDetails}>{details}</View>}
      </View>
      {!isStacked && details}
      {indicator}
    </>
  )

  if (!control)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    )
  return (
    <Pressable
      {...control}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        isDisabled && styles.disabled
      ]}
    >
      {content}
    </Pressable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10
  },
  pressed: { backgroundColor: colors.surfaceRaised },
  disabled: { opacity: opacities.disabled },
  text: { flex: 1, gap: 1 },
  stackedDetails: { alignItems: 'flex-start' }
}))
