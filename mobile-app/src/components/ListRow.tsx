import { StyleSheet, View } from 'react-native'
import { spacing } from '../theme'
import { Icon, type IconName } from './Icon'
import { RowLayout, type RowContentProps } from './RowLayout'
import { Switch } from './Switch'

interface ListRowProps extends RowContentProps {
  onPress?: () => void
  onLongPress?: () => void
  /** By default a pressable row has a chevron, unless it is a danger row. */
  hasChevron?: boolean
  /** Makes the row the header of a collapsible group. */
  isExpanded?: boolean
}

function getChevronIcon(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) return 'chevron-right'
  return isExpanded ? 'chevron-up' : 'chevron-down'
}

export function ListRow({
  onPress,
  onLongPress,
  hasChevron,
  isExpanded,
  ...content
}: ListRowProps) {
  const isChevronShown = hasChevron ?? (Boolean(onPress) && !content.isDanger)
  return (
    <RowLayout
      {...content}
      indicator={
        isChevronShown && (
          <View style={styles.chevron}>
            <Icon name={getChevronIcon(isExpanded)} size={20} />
          </View>
        )
      }
      control={
        onPress && {
          role: 'button',
          'aria-expanded': isExpanded,
          onPress: () => onPress(),
          onLongPress
        }
      }
    />
  )
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  return (
    <RowLayout
      {...content}
      indicator={<Switch isOn={isOn} />}
      control={{
        role: 'switch',
        'aria-checked': isOn,
        onPress: () => onChange(!isOn)
      }}
    />
  )
}

interface ChoiceRowProps extends RowContentProps {
  role?: 'radio' | 'checkbox'
  isSelected: boolean
  onPress: () => void
}

export function ChoiceRow({
  role = 'radio',
  isSelected,
  onPress,
  ...content
}: ChoiceRowProps) {
  return (
    <RowLayout
      {...content}
      indicator={<CheckMark isChecked={isSelected} />}
      control={{ role, 'aria-checked': isSelected, onPress: () => onPress() }}
    />
  )
}

export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon
      name={isChecked ? 'check-circle' : 'circle-outline'}
      size={24}
      color={isChecked ? 'primary' : 'textMuted'}
    />
  )
}

const styles = StyleSheet.create({
  chevron: { marginStart: -spacing.sm, marginEnd: -2 }
})
