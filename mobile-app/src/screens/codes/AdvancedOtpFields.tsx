import { useLingui } from '@lingui/react/macro'
import { OTP_ALGORITHMS } from '@sixfold/vault-core/otp/otpAccount'
import { useState } from 'react'
import { useController, useFormState } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { PickerRow } from '../../components/PickerRow'
import { SegmentedControl } from '../../components/SegmentedControl'
import { Text } from '../../components/Text'
import { spacing } from '../../theme'
import { NumberRow } from './NumberRow'
import { formatAlgorithm } from './otpLabels'
import type { OtpForm } from './useOtpForm'

const USUAL_DIGITS = [6, 7, 8]
const ALGORITHM_OPTIONS = OTP_ALGORITHMS.map((value) => ({
  value,
  label: formatAlgorithm(value)
}))

/** The parameters that most services leave at their defaults. The card opens by itself to show an error. */
export function AdvancedOtpFields({ form: { control } }: { form: OtpForm }) {
  const { t } = useLingui()
  const [isExpanded, setIsExpanded] = useState(false)
  const { errors, defaultValues } = useFormState({ control })
  const { field: otpType } = useController({ control, name: 'otpType' })
  const { field: algorithm } = useController({ control, name: 'algorithm' })
  const { field: digits } = useController({ control, name: 'digits' })

  if (!isExpanded && (errors.period || errors.counter)) setIsExpanded(true)
  const hasParameters = isExpanded && otpType.value !== 'steam'
  const digitOptions = [
    ...new Set([...USUAL_DIGITS, defaultValues?.digits ?? digits.value])
  ]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: String(value) }))
  const numberField =
    otpType.value === 'hotp'
      ? ({ name: 'counter', label: t`Counter` } as const)
      : ({ name: 'period', label: t`Period in seconds` } as const)

  return (
    <Card>
      <ListRow
        icon="tune-variant"
        title={t`Advanced`}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.typeCell}>
          <SegmentedControl
            label={t`Type`}
            options={[
              { value: 'totp', label: t`Time` },
              { value: 'hotp', label: t`Counter` },
              { value: 'steam', label: t`Steam` }
            ]}
            value={otpType.value}
            onChange={otpType.onChange}
          />
          {otpType.value === 'steam' && (
            <Text variant="caption" color="textMuted">
              {t`Steam Guard codes have five characters and change every 30 seconds.`}
            </Text>
          )}
        </View>
      )}
      {hasParameters && (
        <PickerRow
          title={t`Algorithm`}
          options={ALGORITHM_OPTIONS}
          value={algorithm.value}
          onChange={algorithm.onChange}
        />
      )}
      {hasParameters && (
        <PickerRow
          title={t`Digits`}
          options={digitOptions}
          value={digits.value}
          onChange={digits.onChange}
        />
      )}
      {hasParameters && (
        <NumberRow key={numberField.name} control={control} {...numberField} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  typeCell: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm
  }
})
