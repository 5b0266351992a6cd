import { useLingui } from '@lingui/react/macro'
import { Button } from '../../components/Button'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { useAsyncAction } from '../../components/useAsyncAction'
import {
  useAccessNavigation,
  useAccessRouteParams
} from '../../navigation/accessNavigation'
import {
  NewPasswordFields,
  useNewPasswordForm
} from '../unlock/NewPasswordFields'
import { useCreateVault } from './useCreateVault'

export function CreatePasswordScreen() {
  const { t } = useLingui()
  const navigation = useAccessNavigation()
  const { usesBiometrics } = useAccessRouteParams<'CreatePassword'>()
  const createVault = useCreateVault()
  const form = useNewPasswordForm()
  const [submit, isPending] = useAsyncAction(
    form.handleSubmit(({ password }) =>
      createVault({ password, usesBiometrics })
    )
  )

  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <Button
          label={t`Create vault`}
          isLoading={isPending}
          onPress={submit}
        />
      }
    >
      <PageIntro
        title={t`Choose a master password`}
        message={t`A few unrelated words work best. Nobody can reset it for you, so keep it somewhere safe.`}
      />
      <NewPasswordFields
        form={form}
        label={t`Master password`}
        onSubmit={submit}
      />
    </Screen>
  )
}
