import { useLingui } from '@lingui/react/macro'
import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react'
import {
  AccessibilityInfo,
  Keyboard,
  Pressable,
  ScrollView,
  View
} from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated'
import { SlideInDown, SlideOutDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createThemedStyles, radii, sizes, spacing } from '../theme'
import { IconButton } from './IconButton'
import { SheetPortal } from './SheetHost'
import { Text, type TextRef } from './Text'
import { useAndroidBack } from './useAndroidBack'

interface SheetProps {
  isOpen: boolean
  title: string
  message?: string
  onClose: () => void
  children: ReactNode
}

export function Sheet({ isOpen, ...props }: SheetProps) {
  // A keyboard left open by the screen underneath would keep typing into a covered field.
  useLayoutEffect(() => {
    if (isOpen) Keyboard.dismiss()
  }, [isOpen])

  if (!isOpen) return null
  return (
    <SheetPortal>
      <SheetLayer {...props} />
    </SheetPortal>
  )
}

function SheetLayer({
  title,
  message,
  onClose,
  children
}: Omit<SheetProps, 'isOpen'>) {
  const { t } = useLingui()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const titleRef = useRef<TextRef>(null)
  useAndroidBack(onClose)

  // Neither screen reader moves to a dialog by itself.
  useEffect(() => {
    if (titleRef.current)
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus')
  }, [])

  return (
    <>
      <Animated.View
        entering={FadeIn.duration(200)}
        exiting={FadeOut.duration(160)}
        style={styles.scrim}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.scrimTarget}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          entering={SlideInDown.duration(240)}
          exiting={SlideOutDown.duration(160)}
          style={styles.panel}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg }
            ]}
          >
            <View style={styles.header}>
              <View style={styles.titleRow}>
                <Text
                  ref={titleRef}
                  role="heading"
                  variant="heading"
                  style={styles.title}
                >
                  {title}
                </Text>
                <IconButton icon="close" label={t`Close`} onPress={onClose} />
              </View>
              {message ? (
                <Text color="textMuted" style={styles.message}>
                  {message}
                </Text>
              ) : null}
            </View>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  scrimTarget: { flex: 1 },
  container: {
    pointerEvents: 'box-none',
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center'
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    borderColor: colors.border,
    backgroundColor: colors.background
  },
  content: { gap: spacing.lg, padding: spacing.lg },
  header: { paddingStart: spacing.xs },
  titleRow: { flexDirection: 'row', marginEnd: -spacing.xs },
  title: { flex: 1, paddingVertical: spacing.sm },
  message: { lineHeight: 22, paddingBottom: spacing.xs }
}))
