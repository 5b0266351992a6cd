import { useLingui } from '@lingui/react/macro'
import type { CodeSortOrder } from '@sixfold/vault-core/vault/settings'
import { useState } from 'react'
import { IconButton } from '../../components/IconButton'
import { OptionSheet, type Option } from '../../components/OptionSheet'
import { reportError } from '../../components/reportError'
import {
  useUpdateVaultSettings,
  useVaultSettings
} from '../../stores/vaultHooks'

export function SortButton({ onChange }: { onChange: () => void }) {
  const { t } = useLingui()
  const [isOpen, setIsOpen] = useState(false)
  const settings = useVaultSettings()
  const updateSettings = useUpdateVaultSettings()
  const options: Option<CodeSortOrder>[] = [
    { value: 'name', label: t`Name`, icon: 'sort-alphabetical-variant' },
    { value: 'mostUsed', label: t`Most used`, icon: 'trending-up' },
    { value: 'newest', label: t`Newest`, icon: 'clock-outline' }
  ]

  function changeOrder(codeSortOrder: CodeSortOrder) {
    onChange()
    updateSettings({ codeSortOrder }).catch(reportError)
  }

  return (
    <>
      <IconButton icon="sort" label={t`Sort`} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        title={t`Sort by`}
        message={t`Pinned accounts stay at the top.`}
        options={options}
        value={settings.codeSortOrder}
        onChange={changeOrder}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
