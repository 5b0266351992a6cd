import { useLingui } from '@lingui/react/macro'
import type { OtpEntry } from '@sixfold/vault-core/vault/items'
import { Button } from '../../components/Button'
import { ButtonRow } from '../../components/ButtonRow'
import { Card } from '../../components/Card'
import { Sheet } from '../../components/Sheet'
import { ItemRow } from '../items/ItemRow'

interface DuplicateSheetProps {
  duplicate: OtpEntry
  onKeepBoth: () => void
  onSkip: () => void
  onClose: () => void
}

export function DuplicateSheet({
  duplicate,
  onKeepBoth,
  onSkip,
  onClose
}: DuplicateSheetProps) {
  const { t } = useLingui()
  return (
    <Sheet
      isOpen
      title={t`Already in your vault`}
      message={t`You have an account with the same name and setup key.`}
      onClose={onClose}
    >
      <Card>
        <ItemRow item={duplicate} />
      </Card>
      <ButtonRow>
        <Button variant="secondary" label={t`Keep both`} onPress={onKeepBoth} />
        <Button label={t`Skip`} onPress={onSkip} />
      </ButtonRow>
    </Sheet>
  )
}
