import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import type { SkippedRow } from '@sixfold/vault-core/importers/itemCollector'
import type { NewItem } from '@sixfold/vault-core/vault/items'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Screen } from '../../components/Screen'
import { useAsyncAction } from '../../components/useAsyncAction'
import { hasOnlyCodes, PlannedItemList } from './PlannedItemList'
import type { ImportPlan } from './useImportPlan'
import { useSelection } from './useSelection'

interface ImportPreviewProps {
  header: ReactNode
  plan: ImportPlan
  skippedRows: SkippedRow[]
  onSave: (items: NewItem[]) => Promise<void>
  onBack: () => void
}

export function ImportPreview({
  header,
  plan,
  skippedRows,
  onSave,
  onBack
}: ImportPreviewProps) {
  const { t } = useLingui()
  const { plannedItems } = plan
  const { selectedKeys, getSelection } = useSelection(
    () => plan.defaultSelection
  )
  const [saveItems, isSaving] = useAsyncAction(() =>
    onSave(plan.getSelectedItems(selectedKeys))
  )
  const selectedCount = selectedKeys.size

  return (
    <Screen
      title={t`Review import`}
      onBack={onBack}
      isScrollable={false}
      footer={
        <Button
          label={
            !hasOnlyCodes(plannedItems)
              ? plural(selectedCount, {
                  one: 'Import # item',
                  other: 'Import # items'
                })
              : plural(selectedCount, {
                  one: 'Import # account',
                  other: 'Import # accounts'
                })
          }
          isDisabled={selectedCount === 0}
          isLoading={isSaving}
          onPress={saveItems}
        />
      }
    >
      <PlannedItemList
        header={header}
        plannedItems={plannedItems}
        skippedRows={skippedRows}
        getSelection={getSelection}
      />
    </Screen>
  )
}
