import { useLingui } from '@lingui/react/macro'
import { suggestOtpEntries } from '@sixfold/vault-core/notes/suggestOtpEntries'
import {
  getItemSubtitle,
  getItemTitle,
  type OtpEntry
} from '@sixfold/vault-core/vault/items'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { ItemIcon } from '../../components/ItemIcon'
import { ChoiceRow, ListRow } from '../../components/ListRow'
import { SearchField } from '../../components/SearchField'
import { Section } from '../../components/Section'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { useSession } from '../../stores/scopes'
import { useItemOfType, useItems } from '../../stores/vaultHooks'
import { spacing } from '../../theme'

/** A sheet is not virtualised, so the search reaches the rest. */
const MAX_ROW_COUNT = 30

interface OtpEntryPickerProps {
  /** The linked entry's id. */
  value: string | null
  onChange: (id: string | null) => void
  /** The item's title and URLs, from which entries are suggested. */
  hints: readonly string[]
  username?: string
}

/** A form field that links an item to a 2FA entry. */
export function OtpEntryPicker(props: OtpEntryPickerProps) {
  const { t } = useLingui()
  const [isOpen, setIsOpen] = useState(false)
  const entry = useItemOfType('otp', props.value)
  const rowContent = entry
    ? getRowContent(entry)
    : ({ icon: 'link-variant', title: t`Link a 2FA account` } as const)

  return (
    <View style={styles.field}>
      <Text variant="label" style={styles.label}>{t`Two-factor code`}</Text>
      <Card>
        <ListRow {...rowContent} onPress={() => setIsOpen(true)} />
      </Card>
      {isOpen && <PickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </View>
  )
}

function PickerSheet({
  value,
  onChange,
  hints,
  username,
  onClose
}: OtpEntryPickerProps & { onClose: () => void }) {
  const { t } = useLingui()
  const { items } = useSession()
  const entries = useItems('otp')
  const [query, setQuery] = useState('')
  const matches = items
    .searchItems(query, ['otp'])
    .filter((item) => item.type === 'otp')
  const suggestions = suggestOtpEntries(matches, hints, username)
  const otherEntries = matches.filter((entry) => !suggestions.includes(entry))

  function selectEntry(id: string | null) {
    onClose()
    onChange(id)
  }

  function renderSection(label: string, sectionEntries: OtpEntry[]) {
    if (sectionEntries.length === 0) return null
    const isTruncated = sectionEntries.length > MAX_ROW_COUNT
    return (
      <Section
        label={label}
        footnote={isTruncated ? t`Search to find the others.` : undefined}
      >
        {sectionEntries.slice(0, MAX_ROW_COUNT).map((entry) => (
          <ChoiceRow
            key={entry.id}
            {...getRowContent(entry)}
            isSelected={entry.id === value}
            onPress={() => selectEntry(entry.id)}
          />
        ))}
      </Section>
    )
  }

  const hasEntries = entries.length > 0
  return (
    <Sheet
      isOpen
      title={t`Link a 2FA account`}
      message={
        hasEntries
          ? undefined
          : t`You have no 2FA accounts yet. Add one in Codes, then link it here.`
      }
      onClose={onClose}
    >
      {hasEntries && (
        <SearchField
          label={t`Search accounts`}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {value !== null && (
        <Button
          variant="secondary"
          icon="link-variant-off"
          label={t`Remove link`}
          onPress={() => selectEntry(null)}
        />
      )}
      {renderSection(t`Suggested`, suggestions)}
      {renderSection(
        suggestions.length > 0 ? t`Other accounts` : t`Accounts`,
        otherEntries
      )}
      {hasEntries && matches.length === 0 && (
        <Text color="textMuted" isCentered>{t`No matches`}</Text>
      )}
    </Sheet>
  )
}

function getRowContent(entry: OtpEntry) {
  const title = getItemTitle(entry)
  return {
    leading: <ItemIcon name={title} size={36} />,
    title,
    subtitle: getItemSubtitle(entry),
    isSingleLine: true
  }
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs }
})
