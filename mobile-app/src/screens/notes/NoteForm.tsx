import { useLingui } from '@lingui/react/macro'
import {
  convertNoteKind,
  type NoteFormValues
} from '@sixfold/vault-core/notes/noteForm'
import { useWatch } from 'react-hook-form'
import { Button } from '../../components/Button'
import { FormTextField } from '../../components/FormField'
import { Screen } from '../../components/Screen'
import { SegmentedControl } from '../../components/SegmentedControl'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useDiscardGuard } from '../../components/useDiscardGuard'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { OtpEntryPicker } from '../items/OtpEntryPicker'
import { TagsField } from '../items/TagsField'
import { BackupCodesField } from './BackupCodesField'
import { formatNoteFormError } from './formatNoteFormError'
import { useNoteForm, type NoteEdit } from './useNoteForm'

interface NoteFormProps {
  screenTitle: string
  initialValues: NoteFormValues
  /** The codes that the note already holds. */
  knownValues: readonly string[]
  /** Resolves to the note's id. */
  onSave: (edit: NoteEdit) => Promise<string>
}

export function NoteForm({
  screenTitle,
  initialValues,
  knownValues,
  onSave
}: NoteFormProps) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { form, baseValues, hasChanges } = useNoteForm(
    initialValues,
    knownValues
  )
  const { control } = form
  const [kind, title, tags, otpEntryId] = useWatch({
    control,
    name: ['kind', 'title', 'tags', 'otpEntryId']
  })
  const { discardSheet, allowLeaving } = useDiscardGuard(hasChanges)
  const hasCodes = kind === 'backupCodes'

  const [save, isSaving] = useAsyncAction(() =>
    form.handleSubmit(async (values) => {
      const id = await onSave({ baseValues, values })
      allowLeaving()
      navigation.popTo('NoteDetail', { id })
    })()
  )

  return (
    <Screen
      title={screenTitle}
      onBack={navigation.goBack}
      footer={<Button label={t`Save`} isLoading={isSaving} onPress={save} />}
    >
      <SegmentedControl
        label={t`Type`}
        options={[
          { value: 'note', label: t`Note` },
          { value: 'backupCodes', label: t`Backup codes` }
        ]}
        value={kind}
        onChange={(newKind) =>
          form.reset(convertNoteKind(form.getValues(), newKind), {
            keepDefaultValues: true
          })
        }
      />
      <FormTextField
        control={control}
        name="title"
        formatError={formatNoteFormError}
        label={t`Title`}
        autoCapitalize="sentences"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(hasCodes ? 'codesText' : 'body')}
      />
      {hasCodes && (
        <BackupCodesField control={control} knownValues={knownValues} />
      )}
      <FormTextField
        control={control}
        name="body"
        formatError={formatNoteFormError}
        label={hasCodes ? t`Notes` : t`Text`}
        autoCapitalize="sentences"
        multiline
        minHeight={hasCodes ? 80 : 220}
      />
      <OtpEntryPicker
        value={otpEntryId}
        hints={[title]}
        onChange={(id) =>
          form.setValue('otpEntryId', id, { shouldDirty: true })
        }
      />
      <TagsField
        itemType="note"
        value={tags}
        onChange={(text) => form.setValue('tags', text, { shouldDirty: true })}
      />
      {discardSheet}
    </Screen>
  )
}
