import { View } from 'react-native'
import { Card } from './Card'
import type { IconName } from './Icon'
import { ChoiceRow } from './ListRow'
import { Sheet } from './Sheet'

export interface Option<Value> {
  value: Value
  label: string
  description?: string
  icon?: IconName
}

interface OptionSheetProps<Value> {
  isOpen: boolean
  title: string
  message?: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
  /** Also called after a choice. */
  onClose: () => void
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        <Card>
          {options.map((option) => (
            <ChoiceRow
              key={String(option.value)}
              icon={option.icon}
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              onPress={() => {
                sheet.onClose()
                onChange(option.value)
              }}
            />
          ))}
        </Card>
      </View>
    </Sheet>
  )
}
