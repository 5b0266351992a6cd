import { useLingui } from '@lingui/react/macro'
import { useFieldArray } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { Chip } from '../../components/Chip'
import { FormTextField } from '../../components/FormField'
import { IconButton } from '../../components/IconButton'
import { spacing } from '../../theme'
import type { LoginFormControl } from './useLoginForm'

export function WebsiteFields({ control }: { control: LoginFormControl }) {
  const { t } = useLingui()
  const { fields, append, remove } = useFieldArray({ control, name: 'urls' })
  return (
    <View style={styles.fields}>
      {fields.map((field, index) => {
        const number = index + 1
        const label = index === 0 ? t`Website` : t`Website ${number}`
        return (
          <FormTextField
            key={field.id}
            control={control}
            name={`urls.${index}.value`}
            label={label}
            placeholder="example.com"
            keyboardType="url"
            returnKeyType="done"
            trailing={
              fields.length > 1 && (
                <IconButton
                  icon="minus-circle-outline"
                  label={t`Remove ${label}`}
                  onPress={() => remove(index)}
                />
              )
            }
          />
        )
      })}
      <View style={styles.action}>
        <Chip
          icon="plus"
          label={t`Add another website`}
          onPress={() => append({ value: '' })}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  action: { alignSelf: 'flex-start', marginTop: -14, marginBottom: -6 }
})
