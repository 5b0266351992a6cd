import { useLingui } from '@lingui/react/macro'
import type { IssueKind } from '@sixfold/vault-core/passwords/securityScore'
import type { Login } from '@sixfold/vault-core/vault/items'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { CardSegment } from '../../components/Card'
import { ItemIcon } from '../../components/ItemIcon'
import { ChoiceRow, ListRow } from '../../components/ListRow'
import { spacing } from '../../theme'
import { VaultList } from '../home/VaultList'
import { getItemIconProps } from '../items/ItemRow'
import { useOpenItem } from '../items/useOpenItem'
import { ISSUE_APPEARANCES } from './issueAppearances'

const BANNER_TONES = {
  breached: 'danger',
  reused: 'warning',
  weak: 'warning',
  noTwoFactor: 'info'
} as const

interface IssueListProps {
  kind: IssueKind
  /** Each group is one card. */
  groups: (readonly Login[])[]
  fixedCount: number
  /** Null makes a row open its login. Otherwise the rows are checkboxes. */
  selectedIds: Set<string> | null
  onSelectionChange: (selectedIds: Set<string>) => void
}

export function IssueList({
  kind,
  groups,
  fixedCount,
  selectedIds,
  onSelectionChange
}: IssueListProps) {
  const { t } = useLingui()
  const openItem = useOpenItem()
  const rows = useMemo(
    () =>
      groups.flatMap((group) =>
        group.map((login, index) => ({
          login,
          isFirst: index === 0,
          isLast: index === group.length - 1
        }))
      ),
    [groups]
  )
  const totalCount = rows.length + fixedCount

  function toggleSelection(id: string) {
    const ids = new Set(selectedIds)
    if (!ids.delete(id)) ids.add(id)
    onSelectionChange(ids)
  }

  function renderLogin(login: Login) {
    const content = {
      leading: <ItemIcon {...getItemIconProps(login)} />,
      title: login.title,
      subtitle: login.username,
      isSingleLine: true
    }
    return selectedIds ? (
      <ChoiceRow
        {...content}
        role="checkbox"
        isSelected={selectedIds.has(login.id)}
        onPress={() => toggleSelection(login.id)}
      />
    ) : (
      <ListRow {...content} onPress={() => openItem(login)} />
    )
  }

  return (
    <VaultList
      data={rows}
      extraData={selectedIds}
      keyExtractor={(row) => row.login.id}
      ListHeaderComponent={
        <View style={styles.header}>
          <Banner
            tone={BANNER_TONES[kind]}
            icon={ISSUE_APPEARANCES[kind].icon}
            title={
              fixedCount > 0
                ? t`${fixedCount} of ${totalCount} fixed`
                : undefined
            }
            message={t(ISSUE_APPEARANCES[kind].advice)}
          />
        </View>
      }
      renderItem={({ item: { login, isFirst, isLast } }) => (
        <View style={isLast && styles.groupEnd}>
          <CardSegment isFirst={isFirst} isLast={isLast}>
            {renderLogin(login)}
          </CardSegment>
        </View>
      )}
    />
  )
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  groupEnd: { paddingBottom: spacing.md }
})
