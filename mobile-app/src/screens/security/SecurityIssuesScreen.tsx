import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import {
  filterLogins,
  groupLoginsByPassword
} from '@sixfold/vault-core/logins/listLogins'
import type { IssueKind } from '@sixfold/vault-core/passwords/securityScore'
import { editItems } from '@sixfold/vault-core/vault/itemOperations'
import { useMemo, useState } from 'react'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { LoadingState } from '../../components/LoadingState'
import { Screen } from '../../components/Screen'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useSession } from '../../stores/scopes'
import { useSecurityReport } from '../../stores/securityStore'
import { useItems } from '../../stores/vaultHooks'
import { ISSUE_APPEARANCES } from './issueAppearances'
import { IssueList } from './IssueList'

export function SecurityIssuesScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const { kind } = useRouteParams<'SecurityIssues'>()
  const allLogins = useItems('login')
  const report = useSecurityReport()
  /** Null unless the user is choosing the sites that have no 2FA. */
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null)
  const groups = useMemo(() => {
    const logins = filterLogins(allLogins, kind, report)
    return kind === 'reused' ? groupLoginsByPassword(logins) : [logins]
  }, [allLogins, kind, report])
  const title = t(ISSUE_APPEARANCES[kind].label)
  const selectedCount = selectedIds?.size ?? 0

  const [markSelected, isMarking] = useAsyncAction(async () => {
    await editItems(session, [...(selectedIds ?? [])], {
      siteHasNoTwoFactor: true
    })
    setSelectedIds(null)
    showToast(
      plural(selectedCount, {
        one: '# site marked as having no 2FA',
        other: '# sites marked as having no 2FA'
      })
    )
  })

  if (report.issueCounts[kind] === 0)
    return (
      <Screen title={title} onBack={navigation.goBack}>
        {kind === 'weak' && report.unratedCount > 0 ? (
          <LoadingState message={t`Rating your passwords…`} />
        ) : (
          <NoIssues kind={kind} uncheckedCount={report.uncheckedCount} />
        )}
      </Screen>
    )

  const isAllSelected = selectedCount === report.issueCounts[kind]
  const selectionFooter = selectedIds ? (
    <Button
      label={plural(selectedCount, {
        0: 'Choose the sites with no 2FA',
        one: 'Mark # site as having no 2FA',
        other: 'Mark # sites as having no 2FA'
      })}
      isDisabled={selectedCount === 0}
      isLoading={isMarking}
      onPress={markSelected}
    />
  ) : (
    <Button
      variant="secondary"
      label={t`Mark sites that have no 2FA`}
      onPress={() => setSelectedIds(new Set())}
    />
  )

  function toggleAll() {
    const logins = isAllSelected ? [] : groups.flat()
    setSelectedIds(new Set(logins.map((login) => login.id)))
  }

  return (
    <Screen
      title={title}
      isScrollable={false}
      onBack={selectedIds ? undefined : navigation.goBack}
      onClose={selectedIds ? () => setSelectedIds(null) : undefined}
      trailing={
        selectedIds && (
          <Button
            variant="text"
            isCompact
            label={isAllSelected ? t`Select none` : t`Select all`}
            onPress={toggleAll}
          />
        )
      }
      footer={kind === 'noTwoFactor' && selectionFooter}
    >
      <IssueList
        kind={kind}
        groups={groups}
        fixedCount={report.fixedCounts[kind]}
        selectedIds={selectedIds}
        onSelectionChange={setSelectedIds}
      />
    </Screen>
  )
}

function NoIssues({
  kind,
  uncheckedCount
}: {
  kind: IssueKind
  uncheckedCount: number
}) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const content =
    kind === 'breached' && uncheckedCount > 0
      ? ({
          icon: 'shield-search',
          tone: 'neutral',
          title: t`Not checked yet`,
          message: plural(uncheckedCount, {
            one: 'Choose “Check now” to compare # password with the breach list.',
            other:
              'Choose “Check now” to compare # passwords with the breach list.'
          })
        } as const)
      : ({
          icon: 'check',
          title: t`Nothing to fix`,
          message: t(ISSUE_APPEARANCES[kind].emptyMessage)
        } as const)
  return (
    <EmptyState {...content}>
      <Button
        variant="secondary"
        label={t`Back to Security centre`}
        onPress={navigation.goBack}
      />
    </EmptyState>
  )
}
