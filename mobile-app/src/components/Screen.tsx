import { useState, type ReactNode } from 'react'
import {
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle
} from 'react-native'
import {
  KeyboardAwareScrollView,
  KeyboardStickyView
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createThemedStyles, sizes, spacing } from '../theme'
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader'

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode
  /** The screen's main buttons. They stay above the keyboard. */
  footer?: ReactNode
  /** False when the content is a list that scrolls itself. */
  isScrollable?: boolean
  /** True inside a tab, where the tab bar already clears the home indicator. */
  isTab?: boolean
  contentStyle?: StyleProp<ViewStyle>
}

/** Room under the focused field for its error. */
const FOCUSED_FIELD_MARGIN = 56
/** A taller share of the window, as with large text, makes the footer scroll with the content. */
const MAX_PINNED_FOOTER_RATIO = 0.4

export function Screen({
  children,
  footer,
  isScrollable = true,
  isTab = false,
  contentStyle,
  ...header
}: ScreenProps) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const windowHeight = useWindowDimensions().height
  const [footerHeight, setFooterHeight] = useState(0)
  const [viewportHeight, setViewportHeight] = useState(0)
  const [contentHeight, setContentHeight] = useState(0)

  const isFooterTooTall = footerHeight > windowHeight * MAX_PINNED_FOOTER_RATIO
  const isFooterPinned = Boolean(footer) && !(isScrollable && isFooterTooTall)
  const isContentUnderFooter =
    !isScrollable || contentHeight - spacing.lg > viewportHeight
  const bottomInset = isTab ? 0 : insets.bottom
  const contentBottomInset = isFooterPinned ? 0 : bottomInset
  const hasHeader = Object.values(header).some(Boolean)

  const footerContent = footer ? (
    <View
      style={styles.footer}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  ) : null

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right
        }
      ]}
    >
      {hasHeader && <ScreenHeader {...header} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={
            (isFooterPinned ? footerHeight : 0) + FOCUSED_FIELD_MARGIN
          }
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContainer}
          onLayout={(event) =>
            setViewportHeight(event.nativeEvent.layout.height)
          }
        >
          <View
            onLayout={(event) =>
              setContentHeight(event.nativeEvent.layout.height)
            }
            style={[
              styles.column,
              styles.scrollContent,
              { paddingBottom: contentBottomInset + spacing.lg },
              contentStyle
            ]}
          >
            {children}
            {!isFooterPinned && footerContent}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View
          style={[
            styles.column,
            styles.fixedContent,
            { paddingBottom: contentBottomInset },
            contentStyle
          ]}
        >
          {children}
        </View>
      )}
      {isFooterPinned && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[
            styles.pinnedFooter,
            isContentUnderFooter && styles.dividedFooter,
            { paddingBottom: bottomInset }
          ]}
        >
          <View style={styles.column}>{footerContent}</View>
        </KeyboardStickyView>
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg
  },
  scrollContainer: { flexGrow: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm },
  fixedContent: { flex: 1 },
  pinnedFooter: {
    borderTopWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.background
  },
  dividedFooter: { borderColor: colors.border },
  footer: { gap: spacing.sm, paddingVertical: spacing.sm }
}))
