import { useLingui } from '@lingui/react/macro'
import {
  createCodeGenerator,
  getTimeStep
} from '@sixfold/vault-core/otp/generateCode'
import type { OtpEntry } from '@sixfold/vault-core/vault/items'
import { getPublishedIssuer } from '@sixfold/vault-core/widgets/widgetPayload'
import { Pressable, View } from 'react-native'
import { useIsTextLarge } from '../../components/fontScaling'
import { Icon } from '../../components/Icon'
import { CodeText } from '../../components/live-code/CodeText'
import { CountdownRing } from '../../components/live-code/CountdownRing'
import { useClockValue } from '../../components/live-code/codeClock'
import { Logo } from '../../components/Logo'
import { Text } from '../../components/Text'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useTemporaryFlag } from '../../components/useTemporaryFlag'
import { useIdentityChecks } from '../../stores/identityStore'
import { useServices } from '../../stores/scopes'
import {
  createThemedStyles,
  opacities,
  radii,
  sizes,
  spacing
} from '../../theme'

/** As in the medium iOS widget. */
const ROW_COUNT = 3
const REVEAL_MS = 60_000
const CODE_FONT_SIZE = 20

/** The home-screen widget as it looks and behaves: masked until it is tapped. */
export function WidgetPreview({ entries }: { entries: OtpEntry[] }) {
  const { t } = useLingui()
  const styles = useStyles()
  const { authorizeSecretAccess } = useIdentityChecks()
  const [isRevealed, setIsRevealed] = useTemporaryFlag('preview', REVEAL_MS)
  const [toggleCodes] = useAsyncAction(async () =>
    setIsRevealed(
      !isRevealed && (await authorizeSecretAccess(t`Confirm it’s you`))
    )
  )

  if (entries.length === 0)
    return (
      <View style={styles.wallpaper}>
        <View style={[styles.widget, styles.empty]}>
          <Logo size={40} />
          <Text variant="bodyStrong" isCentered>
            {t`Pin an account in Sixfold`}
          </Text>
        </View>
        <Text variant="caption" isCentered>{t`Preview`}</Text>
      </View>
    )

  return (
    <View style={styles.wallpaper}>
      <Pressable
        role="button"
        onPress={() => toggleCodes()}
        style={({ pressed }) => [styles.widget, pressed && styles.pressed]}
      >
        {entries.slice(0, ROW_COUNT).map((entry) => (
          <PreviewRow key={entry.id} entry={entry} isRevealed={isRevealed} />
        ))}
      </Pressable>
      <Text variant="caption" isCentered>
        {isRevealed ? t`Preview · Tap to hide` : t`Preview · Tap to reveal`}
      </Text>
    </View>
  )
}

function PreviewRow({
  entry,
  isRevealed
}: {
  entry: OtpEntry
  isRevealed: boolean
}) {
  const styles = useStyles()
  const isStacked = useIsTextLarge()
  const { crypto } = useServices()
  const timeStep = useClockValue((time) => getTimeStep(entry.period, time))
  const code = isRevealed ? createCodeGenerator(crypto, entry)(timeStep) : null

  return (
    <View style={styles.row}>
      <Text
        variant="bodyStrong"
        numberOfLines={1}
        style={isStacked ? styles.stackedIssuer : styles.issuer}
      >
        {getPublishedIssuer(entry)}
      </Text>
      <CodeText code={code} length={entry.digits} fontSize={CODE_FONT_SIZE} />
      {isRevealed ? (
        <CountdownRing period={entry.period} isExpiring={false} />
      ) : (
        <View style={styles.ringSlot}>
          <Icon name="eye-outline" size={20} color="textMuted" />
        </View>
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  wallpaper: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer
  },
  widget: {
    minHeight: 132,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: 22,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  empty: { alignItems: 'center' },
  pressed: { opacity: opacities.pressed },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md
  },
  issuer: { flex: 1 },
  stackedIssuer: { width: '100%' },
  ringSlot: {
    width: sizes.ring,
    height: sizes.ring,
    alignItems: 'center',
    justifyContent: 'center'
  }
}))
