import { useLingui } from '@lingui/react/macro'
import { getItemSubtitle, getItemTitle } from '@sixfold/vault-core/vault/items'
import type { OtpEntry } from '@sixfold/vault-core/vault/items'
import { memo } from 'react'
import { Pressable, View } from 'react-native'
import { useIsTextLarge } from '../../components/fontScaling'
import { Icon } from '../../components/Icon'
import { IconButton } from '../../components/IconButton'
import { ItemIcon } from '../../components/ItemIcon'
import { CodeNotice } from '../../components/live-code/CodeNotice'
import { CodeText, getSpokenCode } from '../../components/live-code/CodeText'
import { CountdownRing } from '../../components/live-code/CountdownRing'
import { NextCodeButton } from '../../components/live-code/NextCodeButton'
import { useLiveCode } from '../../components/live-code/useLiveCode'
import { Text } from '../../components/Text'
import {
  createThemedStyles,
  opacities,
  radii,
  sizes,
  spacing
} from '../../theme'
import { useCodeFontSize } from './useCodeFontSize'

/** The row's width that the code cannot use: margins, icon, ring and menu. */
const RESERVED_WIDTH = 188
const RESERVED_WIDTH_WITH_NEXT_BUTTON = 204

interface CodeRowProps {
  entry: OtpEntry
  onOpen: (entry: OtpEntry) => void
}

export const CodeRow = memo(function CodeRow({ entry, onOpen }: CodeRowProps) {
  const { t } = useLingui()
  const styles = useStyles()
  const liveCode = useLiveCode(entry)
  const { code, isExpiring, isCopied, copyCode } = liveCode
  const isHotp = entry.otpType === 'hotp'
  const fontSize = useCodeFontSize(
    entry.digits,
    isHotp ? RESERVED_WIDTH_WITH_NEXT_BUTTON : RESERVED_WIDTH
  )
  const title = getItemTitle(entry)
  const subtitle = getItemSubtitle(entry)
  const isStacked = useIsTextLarge()
  const subtitleText = subtitle ? (
    <Text
      variant="caption"
      color="textMuted"
      numberOfLines={1}
      style={styles.subtitle}
    >
      {subtitle}
    </Text>
  ) : null

  return (
    <View style={[styles.card, isCopied && styles.copiedCard]}>
      <Pressable
        role="button"
        aria-label={[title, subtitle, getSpokenCode(code)]
          .filter(Boolean)
          .join(', ')}
        accessibilityHint={t`Copies the code`}
        onPress={() => copyCode()}
        onLongPress={() => onOpen(entry)}
        style={({ pressed }) => [styles.main, pressed && styles.pressed]}
      >
        <ItemIcon name={title} />
        <View style={styles.text}>
          <View style={styles.names}>
            <Text
              variant="bodyStrong"
              numberOfLines={1}
              style={[
                styles.title,
                subtitle !== '' && !isStacked && styles.titleBeforeSubtitle
              ]}
            >
              {title}
            </Text>
            {!isStacked && subtitleText}
            {entry.pinned && <Icon name="pin" size={15} />}
          </View>
          {isStacked && subtitleText}
          <View style={styles.code}>
            <CodeText
              code={code}
              length={entry.digits}
              fontSize={fontSize}
              color={isExpiring ? 'warning' : 'primary'}
            />
            <CodeNotice liveCode={liveCode} />
          </View>
        </View>
        {!isHotp && (
          <CountdownRing period={entry.period} isExpiring={isExpiring} />
        )}
      </Pressable>
      {isHotp && <NextCodeButton entry={entry} />}
      <View style={styles.menu}>
        <IconButton
          icon="dots-vertical"
          iconSize={20}
          label={t`Details of ${title}`}
          onPress={() => onOpen(entry)}
        />
      </View>
    </View>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: sizes.codeRow,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  copiedCard: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer
  },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
    paddingVertical: spacing.xs
  },
  pressed: { opacity: opacities.pressed },
  text: { flex: 1, marginStart: spacing.md, marginEnd: spacing.xs },
  names: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  title: { flexShrink: 1 },
  titleBeforeSubtitle: { flexShrink: 0, maxWidth: '65%' },
  subtitle: { flexShrink: 1 },
  code: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm
  },
  menu: { marginStart: -2, marginEnd: -spacing.xs }
}))
