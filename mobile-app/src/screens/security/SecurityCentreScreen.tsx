import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { BREACH_RESULTS } from '@sixfold/vault-core/passwords/passwordResults'
import type { SecurityReport } from '@sixfold/vault-core/passwords/securityReport'
import {
  ISSUE_KINDS,
  ISSUE_PENALTIES,
  type IssueKind
} from '@sixfold/vault-core/passwords/securityScore'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { IconTile } from '../../components/IconTile'
import { ListRow, SwitchRow } from '../../components/ListRow'
import { ProgressBar } from '../../components/ProgressBar'
import { reportError } from '../../components/reportError'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { StackIllustration } from '../../components/StackIllustration'
import { Text } from '../../components/Text'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIsPremium } from '../../stores/premiumStore'
import { useSession } from '../../stores/scopes'
import { useSecurityReport } from '../../stores/securityStore'
import { useDocument, useItems } from '../../stores/vaultHooks'
import { spacing } from '../../theme'
import { BreachCheckFooter } from './BreachCheckFooter'
import { ISSUE_APPEARANCES } from './issueAppearances'
import { ScoreSummary } from './ScoreSummary'

export function SecurityCentreScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const isPremium = useIsPremium()
  const hasLogins = useItems('login').length > 0
  const header = { title: t`Security centre`, onBack: navigation.goBack }

  if (isPremium && hasLogins)
    return (
      <Screen
        {...header}
        footer={<BreachCheckFooter />}
        contentStyle={styles.content}
      >
        <ReportSections />
      </Screen>
    )

  return (
    <Screen {...header}>
      <EmptyState
        illustration={<StackIllustration icon="shield-check-outline" />}
        title={isPremium ? t`Nothing to check yet` : t`Know what to fix first`}
        message={t`Sixfold finds the breached, reused and weak passwords among your logins.`}
      >
        {isPremium ? (
          <Button
            icon="plus"
            label={t`Add a login`}
            onPress={() => navigation.navigate('LoginForm')}
          />
        ) : (
          <Button
            label={t`See Premium`}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </EmptyState>
    </Screen>
  )
}

function ReportSections() {
  const report = useSecurityReport()
  return (
    <>
      <ScoreSummary report={report} />
      <Card>
        {ISSUE_KINDS.map((kind) => (
          <IssueRow key={kind} kind={kind} report={report} />
        ))}
      </Card>
      <CoverageCard report={report} />
      <MonitorSection />
    </>
  )
}

function IssueRow({
  kind,
  report
}: {
  kind: IssueKind
  report: SecurityReport
}) {
  const { t, i18n } = useLingui()
  const navigation = useVaultNavigation()
  const { icon, tone, label } = ISSUE_APPEARANCES[kind]
  const loginCount = report.issueCounts[kind]
  const pointCount = loginCount * ISSUE_PENALTIES[kind]
  const fixedCount = report.fixedCounts[kind]
  const uncheckedCount = kind === 'breached' ? report.uncheckedCount : 0
  const details = [
    pointCount > 0 &&
      report.score > 0 &&
      plural(pointCount, { one: '−# point', other: '−# points' }),
    fixedCount > 0 && plural(fixedCount, { one: '# fixed', other: '# fixed' }),
    uncheckedCount > 0 &&
      plural(uncheckedCount, {
        one: '# not checked yet',
        other: '# not checked yet'
      })
  ]
  return (
    <ListRow
      leading={
        <IconTile icon={icon} tone={loginCount > 0 ? tone : 'neutral'} />
      }
      title={t(label)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={i18n.number(loginCount)}
      onPress={() => navigation.navigate('SecurityIssues', { kind })}
    />
  )
}

/** Sites that are marked as having no 2FA are left out of the total. */
function CoverageCard({ report }: { report: SecurityReport }) {
  const { t } = useLingui()
  const { twoFactorCount } = report
  const totalCount = twoFactorCount + report.issueCounts.noTwoFactor
  if (totalCount === 0) return null
  return (
    <Card isPadded style={styles.coverage}>
      <View style={styles.coverageHeader}>
        <Text>{t`2FA coverage`}</Text>
        <Text variant="bodyStrong">{t`${twoFactorCount} of ${totalCount}`}</Text>
      </View>
      <ProgressBar
        label={t`2FA coverage`}
        progress={twoFactorCount / totalCount}
      />
    </Card>
  )
}

function MonitorSection() {
  const { t } = useLingui()
  const session = useSession()
  const results = useDocument(BREACH_RESULTS)
  return (
    <Section
      footnote={t`A check sends Sixfold’s server only the first five characters of each password’s hash, and nothing about your account.`}
    >
      <SwitchRow
        icon="calendar-sync-outline"
        title={t`Check for breaches weekly`}
        subtitle={
          results.lastCheckedAt === null
            ? t`Starts after your first check`
            : undefined
        }
        isOn={results.isWeeklyCheckOn}
        onChange={(isWeeklyCheckOn) =>
          session
            .updateDocument(BREACH_RESULTS, () => ({ isWeeklyCheckOn }))
            .catch(reportError)
        }
      />
    </Section>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  coverage: { paddingHorizontal: 14 },
  coverageHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm
  }
})
