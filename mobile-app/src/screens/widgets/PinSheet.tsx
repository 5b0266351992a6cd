import { useLingui } from '@lingui/react/macro'
import { editItem } from '@sixfold/vault-core/vault/itemOperations'
import { getItemSubtitle, getItemTitle } from '@sixfold/vault-core/vault/items'
import { useState } from 'react'
import { Button } from '../../components/Button'
import { ItemIcon } from '../../components/ItemIcon'
import { ChoiceRow } from '../../components/ListRow'
import { reportError } from '../../components/reportError'
import { SearchField } from '../../components/SearchField'
import { Section } from '../../components/Section'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { useSession } from '../../stores/scopes'
import { useItems } from '../../stores/vaultHooks'

/** A sheet is not virtualised, so the search reaches the rest. */
const MAX_ROW_COUNT = 30

export function PinSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui()
  const session = useSession()
  const hasEntries = useItems('otp').length > 0
  const [query, setQuery] = useState('')
  const matches = session.items
    .searchItems(query, ['otp'])
    .filter((item) => item.type === 'otp')

  return (
    <Sheet
      isOpen
      title={t`Choose accounts`}
      message={
        hasEntries
          ? t`Pinned accounts also come first in Codes.`
          : t`You have no 2FA accounts yet. Add one in Codes, then pin it here.`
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
      {matches.length > 0 && (
        <Section
          footnote={
            matches.length > MAX_ROW_COUNT
              ? t`Search to find the others.`
              : undefined
          }
        >
          {matches.slice(0, MAX_ROW_COUNT).map((entry) => {
            const isHotp = entry.otpType === 'hotp'
            return (
              <ChoiceRow
                key={entry.id}
                role="checkbox"
                leading={<ItemIcon name={getItemTitle(entry)} size={36} />}
                title={getItemTitle(entry)}
                subtitle={
                  isHotp
                    ? t`Counter-based codes stay in the app`
                    : getItemSubtitle(entry)
                }
                isSingleLine={!isHotp}
                isDisabled={isHotp}
                isSelected={entry.pinned && !isHotp}
                onPress={() =>
                  editItem(session, entry, { pinned: !entry.pinned }).catch(
                    reportError
                  )
                }
              />
            )
          })}
        </Section>
      )}
      {hasEntries && matches.length === 0 && (
        <Text color="textMuted" isCentered>{t`No matches`}</Text>
      )}
      <Button variant="secondary" label={t`Done`} onPress={onClose} />
    </Sheet>
  )
}
