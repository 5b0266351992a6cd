import { useLingui } from '@lingui/react/macro'
import {
  getDefaultSelection,
  type PlannedItem
} from '@sixfold/vault-core/importers/planImport'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Screen } from '../../components/Screen'
import { useAndroidBack } from '../../components/useAndroidBack'
import { useAsyncAction } from '../../components/useAsyncAction'
import { PlannedItemList } from '../import/PlannedItemList'
import { useSelection } from '../import/useSelection'

interface PairingReviewProps {
  plan: PlannedItem[]
  onConfirm: (selectedIndexes: ReadonlySet<number>) => Promise<void>
  onBack: () => void
}

export function PairingReview({ plan, onConfirm, onBack }: PairingReviewProps) {
  const { t } = useLingui()
  const { selectedKeys, getSelection } = useSelection(() =>
    getDefaultSelection(plan)
  )
  const [confirm, isPending] = useAsyncAction(() => onConfirm(selectedKeys))
  useAndroidBack(onBack)

  return (
    <Screen
      title={t`Review this phone’s items`}
      onBack={onBack}
      isScrollable={false}
      footer={
        <Button
          label={t`Combine and sync`}
          isLoading={isPending}
          onPress={confirm}
        />
      }
    >
      <PlannedItemList
        header={
          <Banner
            icon="call-merge"
            message={t`Selected items join your synced vault. The others move to Recently deleted, so nothing appears twice.`}
          />
        }
        plannedItems={plan}
        skippedRows={[]}
        getSelection={getSelection}
      />
    </Screen>
  )
}
