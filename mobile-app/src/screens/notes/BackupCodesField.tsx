import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import {
  MAX_NOTE_LENGTH,
  type NoteFormValues
} from '@sixfold/vault-core/notes/noteForm'
import { parseBackupCodes } from '@sixfold/vault-core/notes/parseBackupCodes'
import { useController, type Control } from 'react-hook-form'
import { View } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { FormTextField } from '../../components/FormField'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { showToast } from '../../components/Toast'
import { useChangeAnnouncement } from '../../components/useAnnouncement'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useServices } from '../../stores/scopes'
import { createThemedStyles, radii, spacing } from '../../theme'
import { formatNoteFormError } from './formatNoteFormError'

const MAX_PREVIEW_COUNT = 20

interface BackupCodesFieldProps {
  control: Control<NoteFormValues>
  knownValues: readonly string[]
}

export function BackupCodesField({
  control,
  knownValues
}: BackupCodesFieldProps) {
  const { t } = useLingui()
  const styles = useStyles()
  const { clipboard } = useServices()
  const { field } = useController({ control, name: 'codesText' })

  const [pasteCodes] = useAsyncAction(async () => {
    const text = await clipboard.readText()
    if (text.trim() === '')
      showToast(t`Copy the codes from the website first.`, 'info')
    else field.onChange(text)
  })

  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name="codesText"
        formatError={formatNoteFormError}
        label={t`Codes`}
        placeholder={t`Paste them as the website shows them`}
        isMonospace={field.value !== ''}
        multiline
        minHeight={150}
      />
      {field.value === '' && (
        <Button
          variant="secondary"
          isCompact
          icon="content-paste"
          label={t`Paste codes`}
          onPress={pasteCodes}
        />
      )}
      {field.value.length <= MAX_NOTE_LENGTH && (
        <CodesPreview text={field.value} knownValues={knownValues} />
      )}
    </View>
  )
}

function CodesPreview({
  text,
  knownValues
}: {
  text: string
  knownValues: readonly string[]
}) {
  const { t } = useLingui()
  const styles = useStyles()
  const { codes, otherLines } = parseBackupCodes(text, knownValues)
  const codeCount = codes.length
  const summary = plural(codeCount, {
    one: '# code found',
    other: '# codes found'
  })
  useChangeAnnouncement(summary)
  if (codeCount === 0) return null

  return (
    <Card isPadded>
      <View style={styles.summary}>
        <Icon name="check-circle-outline" size={20} color="primary" />
        <Text variant="bodyStrong" style={styles.summaryText}>
          {summary}
        </Text>
      </View>
      <View style={styles.codes}>
        {codes.slice(0, MAX_PREVIEW_COUNT).map(({ value }) => (
          <Text key={value} variant="mono" style={styles.code}>
            {value}
          </Text>
        ))}
        {codeCount > MAX_PREVIEW_COUNT && <Text color="textMuted">…</Text>}
      </View>
      <Text variant="caption" color="textMuted">
        {otherLines.length > 0
          ? t`The other text is kept under Notes. If a code looks wrong, put it on its own line.`
          : t`If a code looks wrong, put it on its own line.`}
      </Text>
    </Card>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  summaryText: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  codes: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  code: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.badge,
    fontSize: 13,
    backgroundColor: colors.surfaceRaised
  }
}))
