import { useLingui } from '@lingui/react/macro'
import { parseTags } from '@sixfold/vault-core/otp/otpForm'
import { foldText } from '@sixfold/vault-core/vault/foldText'
import type { ItemType } from '@sixfold/vault-core/vault/items'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Chip } from '../../components/Chip'
import { TextField } from '../../components/TextField'
import { useItems } from '../../stores/vaultHooks'
import { spacing } from '../../theme'
import { groupByTag } from '../home/tags'

const MAX_SUGGESTION_COUNT = 6

interface TagsFieldProps {
  /** The tags of items of this type are suggested. */
  itemType: ItemType
  /** Separated by commas. */
  value: string
  onChange: (value: string) => void
}

export function TagsField({ itemType, value, onChange }: TagsFieldProps) {
  const { t } = useLingui()
  const items = useItems(itemType)
  const tagGroups = useMemo(() => groupByTag(items), [items])
  const tags = parseTags(value)
  const tagKeys = tags.map(foldText)
  const suggestions = tagGroups
    .filter((group) => !tagKeys.includes(group.key))
    .slice(0, MAX_SUGGESTION_COUNT)

  return (
    <View>
      <TextField
        label={t`Tags`}
        placeholder={t`Separate tags with commas`}
        autoCapitalize="words"
        value={value}
        onChangeText={onChange}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map(({ key, name }) => (
            <Chip
              key={key}
              icon="plus"
              label={name}
              onPress={() => onChange([...tags, name].join(', '))}
            />
          ))}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: 2,
    marginBottom: -6
  }
})
