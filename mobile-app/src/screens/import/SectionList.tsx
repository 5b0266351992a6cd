import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { CardSegment } from '../../components/Card'
import { GroupLabel } from '../../components/Section'
import { Text } from '../../components/Text'
import { spacing } from '../../theme'
import { VaultList } from '../home/VaultList'

export interface ListSection {
  label: string
  /** Shown under the label. */
  hint?: string
  rowCount: number
  renderRow(index: number): ReactElement
}

export function createSection<Row>(
  heading: Pick<ListSection, 'label' | 'hint'>,
  rows: readonly Row[],
  renderRow: (row: Row) => ReactElement
): ListSection {
  return {
    ...heading,
    rowCount: rows.length,
    renderRow: (index) => renderRow(rows[index]!)
  }
}

const HEADING_INDEX = -1

interface SectionListProps {
  header: ReactElement
  /** An empty section is not shown. */
  sections: ListSection[]
}

/** Labelled cards of rows, virtualised for tens of thousands of them. */
export function SectionList({ header, sections }: SectionListProps) {
  const entries = sections
    .filter(({ rowCount }) => rowCount > 0)
    .flatMap((section) =>
      Array.from({ length: section.rowCount + 1 }, (_, position) => ({
        section,
        index: position + HEADING_INDEX
      }))
    )
  return (
    <VaultList
      data={entries}
      keyExtractor={({ section, index }) => `${section.label}:${index}`}
      getItemType={({ index }) => (index === HEADING_INDEX ? 'heading' : 'row')}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderItem={({ item: { section, index } }) =>
        index === HEADING_INDEX ? (
          <SectionHeading section={section} />
        ) : (
          <CardSegment
            isFirst={index === 0}
            isLast={index === section.rowCount - 1}
          >
            {section.renderRow(index)}
          </CardSegment>
        )
      }
    />
  )
}

function SectionHeading({ section }: { section: ListSection }) {
  return (
    <View style={styles.heading}>
      <GroupLabel>{`${section.label} · ${section.rowCount}`}</GroupLabel>
      {section.hint ? (
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {section.hint}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, gap: spacing.md },
  heading: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    gap: spacing.xs
  },
  hint: { paddingHorizontal: spacing.xs }
})
