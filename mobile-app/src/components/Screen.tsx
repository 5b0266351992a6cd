import { useState, type ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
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
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0)
  const footerHeight = footer ? measuredFooterHeight : 0
  const bottomInset = isTab ? 0 : insets.bottom
  const contentBottomInset = footer ? 0 : bottomInset
  const hasHeader = Object.values(header).some(Boolean)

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
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContainer}
        >
          <View
            style={[
              styles.column,
              styles.scrollContent,
              { paddingBottom: contentBottomInset + spacing.lg },
              contentStyle
            ]}
          >
            {children}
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
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footerBackground, { paddingBottom: bottomInset }]}
        >
          <View
            style={[styles.column, styles.footer]}
            onLayout={(event) =>
              setMeasuredFooterHeight(event.nativeEvent.layout.height)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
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
  footerBackground: { backgroundColor: colors.background },
  footer: { gap: spacing.sm, paddingVertical: spacing.sm }
}))
