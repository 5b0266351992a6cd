import { useLingui } from '@lingui/react/macro'
import { Button } from '../../components/Button'
import { ButtonRow } from '../../components/ButtonRow'
import { Screen } from '../../components/Screen'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useSessionScope } from '../../stores/scopes'
import { useCopySecret } from '../../stores/useCopySecret'
import { getChosenPasswordStore } from './chosenPassword'
import { GeneratorPanel } from './GeneratorPanel'
import { useGeneratorWithDraft } from './useGeneratorWithDraft'

export function GeneratorScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const isOpenedFromForm = useRouteParams<'Generator'>()?.isOpenedFromForm
  const scope = useSessionScope()
  const copySecret = useCopySecret()
  const generator = useGeneratorWithDraft()
  const password = generator.result?.password ?? ''

  const [copyPassword] = useAsyncAction(async () => {
    if (await copySecret(() => password)) showToast(t`Copied`)
  })

  function choosePassword() {
    getChosenPasswordStore(scope).setState({ password })
    if (isOpenedFromForm) navigation.goBack()
    else navigation.replace('LoginForm')
  }

  return (
    <Screen
      title={t`Password generator`}
      onBack={navigation.goBack}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="content-copy"
            label={t`Copy`}
            isDisabled={password === ''}
            onPress={copyPassword}
          />
          <Button
            label={t({ message: 'Use', comment: 'Use the generated password' })}
            isDisabled={password === ''}
            onPress={choosePassword}
          />
        </ButtonRow>
      }
    >
      <GeneratorPanel generator={generator} />
    </Screen>
  )
}
