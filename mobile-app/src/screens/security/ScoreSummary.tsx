import { plural, t } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import type { SecurityReport } from '@sixfold/vault-core/passwords/securityReport'
import {
  getNextFix,
  MAX_SCORE,
  type NextFix
} from '@sixfold/vault-core/passwords/securityScore'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { Text } from '../../components/Text'
import { spacing, useTheme, type ColorName } from '../../theme'

const RING_SIZE = 156
const STROKE_WIDTH = 12
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const CIRCLE = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH
}
const MIN_GOOD_SCORE = 90
const MIN_FAIR_SCORE = 50

export function ScoreSummary({ report }: { report: SecurityReport }) {
  const { t } = useLingui()
  const { colors } = useTheme()
  const { score } = report
  const { color, title, message } = describeReport(report)
  return (
    <View style={styles.summary}>
      <View
        accessible
        role="img"
        aria-label={t`Security score: ${score} out of 100`}
        style={styles.ring}
      >
        <View style={styles.arc}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...CIRCLE} stroke={colors.border} />
            {score > 0 && (
              <Circle
                {...CIRCLE}
                stroke={colors[color]}
                strokeLinecap="round"
                strokeDasharray={CIRCUMFERENCE}
                strokeDashoffset={CIRCUMFERENCE * (1 - score / MAX_SCORE)}
              />
            )}
          </Svg>
        </View>
        <Text variant="display" allowFontScaling={false} style={styles.score}>
          {score}
        </Text>
      </View>
      <Text role="heading" variant="header" isCentered>
        {title}
      </Text>
      <Text variant="caption" color="textMuted" isCentered>
        {message}
      </Text>
    </View>
  )
}

function describeReport({
  score,
  issueCounts,
  unratedCount,
  uncheckedCount
}: SecurityReport): {
  color: ColorName
  title: string
  message: string
} {
  if (unratedCount > 0)
    return {
      color: 'textMuted',
      title: t`Rating your passwords…`,
      message: plural(unratedCount, {
        one: '# password to go. The score may still fall.',
        other: '# passwords to go. The score may still fall.'
      })
    }
  const nextFix = getNextFix(issueCounts)
  if (!nextFix)
    return {
      color: 'primary',
      title: t`Nothing to fix`,
      message:
        uncheckedCount > 0
          ? t`Some passwords haven’t been checked for breaches yet.`
          : t`The score updates as you add and change logins.`
    }
  const message =
    nextFix.pointCount > 0 ? describeGain(nextFix) : describeFirstStep(nextFix)
  if (score >= MIN_GOOD_SCORE && issueCounts.breached === 0)
    return { color: 'primary', title: t`In good shape`, message }
  if (score >= MIN_FAIR_SCORE)
    return { color: 'warning', title: t`Needs attention`, message }
  return { color: 'danger', title: t`At risk`, message }
}

function describeGain({ kind, loginCount, pointCount }: NextFix): string {
  const points = plural(pointCount, { one: '# point', other: '# points' })
  switch (kind) {
    case 'breached':
      return plural(loginCount, {
        one: `Changing # breached password adds ${points}.`,
        other: `Changing # breached passwords adds ${points}.`
      })
    case 'reused':
      return plural(loginCount, {
        one: `Changing # reused password adds ${points}.`,
        other: `Changing # reused passwords adds ${points}.`
      })
    case 'weak':
      return plural(loginCount, {
        one: `Changing # weak password adds ${points}.`,
        other: `Changing # weak passwords adds ${points}.`
      })
    case 'noTwoFactor':
      return plural(loginCount, {
        one: `Turning on 2FA for # login adds ${points}.`,
        other: `Turning on 2FA for # logins adds ${points}.`
      })
  }
}

function describeFirstStep({ kind }: NextFix): string {
  const firstSteps = {
    breached: t`Start with the breached passwords.`,
    reused: t`Start with the reused passwords.`,
    weak: t`Start with the weak passwords.`,
    noTwoFactor: t`Start with the logins without 2FA.`
  }
  return `${firstSteps[kind]} ${t`Each fix helps, even while the score stays at 0.`}`
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md
  },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  score: { fontSize: 48, lineHeight: 56 }
})
