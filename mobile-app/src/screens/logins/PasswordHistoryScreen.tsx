import { useLingui } from '@lingui/react/macro'
import { Screen } from '../../components/Screen'
import { SecretRow } from '../../components/SecretRow'
import { Section } from '../../components/Section'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useItemOfType } from '../../stores/vaultHooks'
import { ItemHeader } from '../items/ItemHeader'
import { MissingItemScreen } from '../items/MissingItemScreen'

export function PasswordHistoryScreen() {
  const { t, i18n } = useLingui()
  const navigation = useVaultNavigation()
  const login = useItemOfType('login', useRouteParams<'PasswordHistory'>().id)
  if (!login) return <MissingItemScreen />

  return (
    <Screen title={t`Earlier passwords`} onBack={navigation.goBack}>
      <ItemHeader item={login} />
      <Section
        footnote={t`Sixfold keeps each password that you replace, in case the website didn’t accept the new one.`}
      >
        {login.passwordHistory.map(({ password, replacedAt }, index) => {
          const date = i18n.date(new Date(replacedAt), { dateStyle: 'medium' })
          return (
            <SecretRow
              key={index}
              label={t`Used until ${date}`}
              value={password}
            />
          )
        })}
      </Section>
    </Screen>
  )
}
