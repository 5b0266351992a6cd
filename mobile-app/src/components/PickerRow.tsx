import { useState } from 'react'
import type { IconName } from './Icon'
import { ListRow } from './ListRow'
import { OptionSheet, type Option } from './OptionSheet'

interface PickerRowProps<Value> {
  title: string
  subtitle?: string
  icon?: IconName
  /** Explains the choice inside the sheet. */
  message?: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
  isDisabled?: boolean
}

/** A row that shows the chosen option and opens an OptionSheet. */
export function PickerRow<Value extends string | number | null>({
  message,
  options,
  value,
  onChange,
  ...row
}: PickerRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        {...row}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={row.title}
        message={message}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
