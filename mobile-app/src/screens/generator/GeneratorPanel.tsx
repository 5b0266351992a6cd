import { useLingui } from '@lingui/react/macro'
import {
  PASSWORD_LENGTH_RANGE,
  WORD_COUNT_RANGE,
  type CharacterSetName
} from '@sixfold/vault-core/passwords/generatorOptions'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../components/Card'
import { IconButton } from '../../components/IconButton'
import { SwitchRow } from '../../components/ListRow'
import { PasswordStrength } from '../../components/PasswordStrength'
import { SegmentedControl } from '../../components/SegmentedControl'
import { Text } from '../../components/Text'
import { spacing } from '../../theme'
import { PasswordText } from './PasswordText'
import { SliderRow } from './SliderRow'
import type { PasswordGenerator } from './useGenerator'

/** The result and its options. It uses no navigation, store or sheet, so that the AutoFill sheet can show it too. */
export function GeneratorPanel({
  generator
}: {
  generator: PasswordGenerator
}) {
  const { t } = useLingui()
  const { options, result } = generator
  return (
    <View style={styles.panel}>
      <Card isPadded>
        <View style={styles.result}>
          <View style={styles.password}>
            {result && (
              <PasswordText
                password={result.password}
                canBreakAnywhere={options.mode === 'password'}
              />
            )}
          </View>
          <IconButton
            icon="refresh"
            label={t`Generate another`}
            onPress={generator.regenerate}
          />
        </View>
        <PasswordStrength entropyBits={result?.entropyBits ?? null} />
      </Card>
      <SegmentedControl
        label={t`Type`}
        options={[
          { value: 'password', label: t`Password` },
          { value: 'passphrase', label: t`Passphrase` }
        ]}
        value={options.mode}
        onChange={(mode) => generator.changeOptions({ mode })}
      />
      {options.mode === 'password' ? (
        <PasswordOptionsCard {...generator} />
      ) : (
        <PassphraseOptionsCard {...generator} />
      )}
    </View>
  )
}

function PasswordOptionsCard({ options, changeOptions }: PasswordGenerator) {
  const { t } = useLingui()
  const rows: { name: CharacterSetName; title: string; sample: string }[] = [
    { name: 'upperCase', title: t`Upper case`, sample: 'A–Z' },
    { name: 'lowerCase', title: t`Lower case`, sample: 'a–z' },
    {
      name: 'digits',
      title: t({ message: 'Digits', context: 'character class' }),
      sample: '0–9'
    },
    { name: 'symbols', title: t`Symbols`, sample: '! # $ % & *' }
  ]
  return (
    <Card>
      <SliderRow
        label={t`Length`}
        range={PASSWORD_LENGTH_RANGE}
        value={options.length}
        onChange={(length) => changeOptions({ length })}
      />
      {rows.map(({ name, title, sample }) => {
        const otherSets = options.characterSets.filter((set) => set !== name)
        return (
          <SwitchRow
            key={name}
            title={title}
            subtitle={sample}
            isOn={options.characterSets.includes(name)}
            isDisabled={otherSets.length === 0}
            onChange={(isOn) =>
              changeOptions({
                characterSets: isOn ? [...otherSets, name] : otherSets
              })
            }
          />
        )
      })}
    </Card>
  )
}

function PassphraseOptionsCard({ options, changeOptions }: PasswordGenerator) {
  const { t } = useLingui()
  return (
    <Card>
      <SliderRow
        label={t`Words`}
        range={WORD_COUNT_RANGE}
        value={options.wordCount}
        onChange={(wordCount) => changeOptions({ wordCount })}
      />
      <View style={styles.separator}>
        <Text>{t`Between words`}</Text>
        <SegmentedControl
          label={t`Between words`}
          options={[
            { value: '-', label: t`Hyphen` },
            { value: '.', label: t`Dot` },
            { value: ' ', label: t({ message: 'Space', context: 'character' }) }
          ]}
          value={options.separator}
          onChange={(separator) => changeOptions({ separator })}
        />
      </View>
      <SwitchRow
        title={t`Capitalise each word`}
        isOn={options.isCapitalized}
        onChange={(isCapitalized) => changeOptions({ isCapitalized })}
      />
      <SwitchRow
        title={t`End with a digit`}
        isOn={options.endsWithDigit}
        onChange={(endsWithDigit) => changeOptions({ endsWithDigit })}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  result: { flexDirection: 'row', alignItems: 'center', marginEnd: -10 },
  // Two lines, so that the slider stays under the finger at common lengths.
  password: { flex: 1, minHeight: 56, justifyContent: 'center' },
  separator: { gap: 10, padding: 14 }
})
