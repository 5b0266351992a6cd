import { useLingui } from '@lingui/react/macro'
import type { Note } from '@sixfold/vault-core/vault/items'
import { useMemo, useState } from 'react'
import { CardSegment } from '../../components/Card'
import { Chip } from '../../components/Chip'
import { FilterBar } from '../home/FilterBar'
import { HomeNotices } from '../home/HomeNotices'
import { groupByTag } from '../home/tags'
import { VaultList } from '../home/VaultList'
import { NoteRow } from './NoteRow'

export function NoteList({ notes }: { notes: readonly Note[] }) {
  const { t } = useLingui()
  const [filterKey, setFilterKey] = useState('all')
  const tagGroups = useMemo(() => groupByTag(notes), [notes])
  const codeLists = notes.filter((note) => note.kind === 'backupCodes')
  const noteCount = notes.length
  const filters = [
    { key: 'all', name: t`All ${noteCount}`, items: notes },
    { key: 'backupCodes', name: t`Backup codes`, items: codeLists },
    ...tagGroups.map((group) => ({ ...group, key: `tag:${group.key}` }))
  ].filter(({ items }) => items.length > 0)
  const activeFilter =
    filters.find(({ key }) => key === filterKey) ?? filters[0]
  const visibleNotes = activeFilter?.items ?? []

  return (
    <>
      <FilterBar>
        {filters.map((filter) => (
          <Chip
            key={filter.key}
            label={filter.name}
            isSelected={filter === activeFilter}
            onPress={() => setFilterKey(filter.key)}
          />
        ))}
      </FilterBar>
      <VaultList
        key={activeFilter?.key}
        data={visibleNotes}
        ListHeaderComponent={HomeNotices}
        keyExtractor={(note) => note.id}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === visibleNotes.length - 1}
          >
            <NoteRow note={item} />
          </CardSegment>
        )}
      />
    </>
  )
}
