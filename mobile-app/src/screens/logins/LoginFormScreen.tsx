import { useLingui } from '@lingui/react/macro'
import {
  addLogin,
  editLogin,
  MAX_LOGIN_NOTES_LENGTH
} from '@sixfold/vault-core/logins/loginForm'
import type { Login } from '@sixfold/vault-core/vault/items'
import { useController } from 'react-hook-form'
import { Button } from '../../components/Button'
import { FormTextField } from '../../components/FormField'
import { Screen } from '../../components/Screen'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useDiscardGuard } from '../../components/useDiscardGuard'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useSession } from '../../stores/scopes'
import { MissingItemScreen } from '../items/MissingItemScreen'
import { TagsField } from '../items/TagsField'
import { useEditedItem } from '../items/useEditedItem'
import { LinkedCodeField } from './LinkedCodeField'
import { PasswordField } from './PasswordField'
import { useLoginForm } from './useLoginForm'
import { WebsiteFields } from './WebsiteFields'

export function LoginFormScreen() {
  const id = useRouteParams<'LoginForm'>()?.id
  const { item, reviveItem } = useEditedItem('login', id)
  if (id && !item) return <MissingItemScreen />
  return <LoginForm login={item} reviveItem={reviveItem} />
}

interface LoginFormProps {
  login: Login | undefined
  reviveItem: () => Promise<void>
}

function LoginForm({ login, reviveItem }: LoginFormProps) {
  const { t, i18n } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const { form, initialValues, hasChanges } = useLoginForm(login)
  const { control } = form
  const { field: tags } = useController({ control, name: 'tags' })
  const { discardSheet, allowLeaving } = useDiscardGuard(hasChanges)
  const maxLength = i18n.number(MAX_LOGIN_NOTES_LENGTH)

  const [save, isSaving] = useAsyncAction(() =>
    form.handleSubmit(async (values) => {
      if (login) {
        await reviveItem()
        await editLogin(session, login.id, initialValues, values)
        allowLeaving()
        navigation.goBack()
      } else {
        const id = await addLogin(session, values)
        allowLeaving()
        navigation.replace('LoginDetail', { id })
      }
      showToast(t`Login saved`)
    })()
  )

  return (
    <Screen
      title={login ? t`Edit login` : t`New login`}
      onBack={navigation.goBack}
      footer={<Button label={t`Save`} isLoading={isSaving} onPress={save} />}
    >
      <FormTextField
        control={control}
        name="title"
        label={t`Name`}
        placeholder={t`The website or app`}
        formatError={() => t`Enter a name or a website.`}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('username')}
      />
      <FormTextField
        control={control}
        name="username"
        label={t`Username`}
        placeholder={t`Username or email`}
        keyboardType="email-address"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={control} isStored={login !== undefined} />
      <WebsiteFields control={control} />
      <LinkedCodeField control={control} />
      <FormTextField
        control={control}
        name="notes"
        label={t`Notes`}
        formatError={() => t`Notes can have up to ${maxLength} characters.`}
        autoCapitalize="sentences"
        multiline
        minHeight={80}
      />
      <TagsField itemType="login" value={tags.value} onChange={tags.onChange} />
      {discardSheet}
    </Screen>
  )
}
