import { useLingui } from '@lingui/react/macro'
import type { SkippedRow } from '@sixfold/vault-core/importers/itemCollector'
import type {
  PlannedItem,
  PlannedStatus
} from '@sixfold/vault-core/importers/planImport'
import type { ReactNode } from 'react'
import { Badge } from '../../components/Badge'
import { Banner } from '../../components/Banner'
import { Icon } from '../../components/Icon'
import { ItemIcon } from '../../components/ItemIcon'
import { ListRow } from '../../components/ListRow'
import { useRequirePremium } from '../premium/useRequirePremium'
import { describeSkippedRow, describeUnusualSettings } from './importMessages'
import { createSection, SectionList } from './SectionList'
import { TransferItemRow } from './TransferItemRow'

interface PlannedItemListProps {
  header: ReactNode
  plannedItems: PlannedItem[]
  skippedRows: SkippedRow[]
  /** The checkbox of the item at `index` in `plannedItems`. */
  getSelection: (index: number) => { isSelected: boolean; onPress: () => void }
}

export function hasOnlyCodes(plannedItems: PlannedItem[]): boolean {
  return plannedItems.every(({ item }) => item.content.type === 'otp')
}

export function PlannedItemList({
  header,
  plannedItems,
  skippedRows,
  getSelection
}: PlannedItemListProps) {
  const { t } = useLingui()
  const showsType = !hasOnlyCodes(plannedItems)

  function renderItem(index: number) {
    const {
      item: { content },
      status
    } = plannedItems[index]!
    return (
      <TransferItemRow
        item={content}
        showsType={showsType}
        reasons={content.type === 'otp' ? describeUnusualSettings(content) : []}
        trailing={status === 'duplicate' && <Badge label={t`Duplicate`} />}
        selection={status === 'premium' ? undefined : getSelection(index)}
      />
    )
  }

  const findIndexes = (status: PlannedStatus) =>
    [...plannedItems.keys()].filter(
      (index) => plannedItems[index]!.status === status
    )
  const duplicateIndexes = findIndexes('duplicate')
  const isInVault = (index: number) => plannedItems[index]!.original?.isInVault
  const premiumIndexes = findIndexes('premium')

  const sections = [
    createSection({ label: t`New` }, findIndexes('new'), renderItem),
    createSection(
      {
        label: t`Unusual settings`,
        hint: t`Few services use these. Select the ones that worked in your other app.`
      },
      findIndexes('unusual'),
      renderItem
    ),
    createSection(
      { label: t`Already in your vault` },
      duplicateIndexes.filter(isInVault),
      renderItem
    ),
    createSection(
      { label: t`Repeated in this file` },
      duplicateIndexes.filter((index) => !isInVault(index)),
      renderItem
    ),
    createSection({ label: t`Needs Premium` }, premiumIndexes, renderItem),
    createSection({ label: t`Can’t be imported` }, skippedRows, (row) => (
      <SkippedRowItem row={row} />
    ))
  ]

  return (
    <SectionList
      sections={sections}
      header={
        <>
          {header}
          {premiumIndexes.length > 0 && <PremiumBanner />}
        </>
      }
    />
  )
}

function PremiumBanner() {
  const { t } = useLingui()
  const requirePremium = useRequirePremium()
  return (
    <Banner
      title={t`Logins and passkeys need Premium`}
      message={t`Codes and notes are free. Keep this file to import the rest later.`}
      action={{ label: t`See Premium`, onPress: requirePremium }}
    />
  )
}

function SkippedRowItem({ row }: { row: SkippedRow }) {
  const { t } = useLingui()
  const { rowNumber } = row
  return (
    <ListRow
      leading={<ItemIcon name={row.title || '?'} size={40} />}
      title={row.title || t`Entry ${rowNumber}`}
      subtitle={describeSkippedRow(row)}
      trailing={<Icon name="alert-circle-outline" size={24} color="warning" />}
    />
  )
}
