import { useLingui } from '@lingui/react/macro'
import { listLoginDomains } from '@sixfold/vault-core/logins/loginUrls'
import { editItem } from '@sixfold/vault-core/vault/itemOperations'
import type { Login } from '@sixfold/vault-core/vault/items'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { CopyButton } from '../../components/CopyButton'
import { DetailRow } from '../../components/DetailRow'
import { ListRow, SwitchRow } from '../../components/ListRow'
import { LiveCodeRow } from '../../components/live-code/LiveCodeRow'
import { reportError } from '../../components/reportError'
import { Screen } from '../../components/Screen'
import { SecretRow } from '../../components/SecretRow'
import { Text } from '../../components/Text'
import { useAsyncAction } from '../../components/useAsyncAction'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useIdentityChecks } from '../../stores/identityStore'
import { useServices, useSession } from '../../stores/scopes'
import { useSecurityReport } from '../../stores/securityStore'
import { useItemOfType, useVaultSettings } from '../../stores/vaultHooks'
import { spacing } from '../../theme'
import { DeleteItemRow } from '../items/DeleteItemRow'
import { HistoryRow } from '../items/HistoryRow'
import { ItemHeader } from '../items/ItemHeader'
import { MissingItemScreen } from '../items/MissingItemScreen'
import { TravelSafeRow } from '../travel/TravelSafeRow'
import { formatPasswordAge } from './formatPasswordAge'
import { PasswordIssueBanner } from './PasswordIssueBanner'
import { WebsiteRow } from './WebsiteRow'

export function LoginDetailScreen() {
  const login = useItemOfType('login', useRouteParams<'LoginDetail'>().id)
  return login ? <LoginDetail login={login} /> : <MissingItemScreen />
}

function LoginDetail({ login }: { login: Login }) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const { clock } = useServices()
  const { authorizeSecretAccess } = useIdentityChecks()
  const { id, passwordHistory } = login
  const status = useSecurityReport().statusByLoginId.get(id)
  const lacksTwoFactor = status?.hasTwoFactor === false

  const [openForm] = useAsyncAction(async () => {
    // The form shows the notes, which the reveal guard covers.
    if (
      login.notes === '' ||
      (await authorizeSecretAccess(t`Confirm it’s you to edit`))
    )
      navigation.navigate('LoginForm', { id })
  })

  return (
    <Screen
      onBack={navigation.goBack}
      trailing={
        <Button variant="text" isCompact label={t`Edit`} onPress={openForm} />
      }
    >
      <ItemHeader item={login} subtitle={listLoginDomains(login)[0] ?? ''} />
      <View style={styles.cards}>
        {status && (
          <PasswordIssueBanner status={status} onChangePassword={openForm} />
        )}
        <CredentialsCard login={login} />
        <DetailsCard login={login} />
        {lacksTwoFactor && (
          <Card>
            {!login.siteHasNoTwoFactor && (
              <ListRow
                icon="timer-plus-outline"
                title={t`Add a two-factor code`}
                onPress={openForm}
              />
            )}
            <SwitchRow
              icon="timer-off-outline"
              title={t`This site has no 2FA`}
              isOn={login.siteHasNoTwoFactor}
              onChange={(siteHasNoTwoFactor) =>
                editItem(session, login, { siteHasNoTwoFactor }).catch(
                  reportError
                )
              }
            />
          </Card>
        )}
        <Card>
          {passwordHistory.length > 0 && (
            <ListRow
              icon="lock-clock"
              title={t`Earlier passwords`}
              value={String(passwordHistory.length)}
              onPress={() => navigation.navigate('PasswordHistory', { id })}
            />
          )}
          <TravelSafeRow item={login} />
          <HistoryRow item={login} />
          <DeleteItemRow item={login} />
        </Card>
      </View>
      {login.password !== '' && (
        <View>
          <Text variant="caption" color="textMuted" isCentered>
            {formatPasswordAge(login.passwordChangedAt, clock.getTime())}
          </Text>
          {status?.breachCount === 0 && (
            <Text variant="caption" color="textMuted" isCentered>
              {t`Not found in the breach list`}
            </Text>
          )}
        </View>
      )}
    </Screen>
  )
}

function CredentialsCard({ login }: { login: Login }) {
  const { t } = useLingui()
  const { username, password } = login
  const otpEntry = useItemOfType('otp', login.otpEntryId)
  const hasCode = otpEntry?.trashedAt === null
  if (username === '' && password === '' && !hasCode) return null
  return (
    <Card>
      {username !== '' && (
        <DetailRow
          label={t`Username`}
          value={username}
          actions={<CopyButton label={t`Copy username`} text={username} />}
        />
      )}
      {password !== '' && <SecretRow label={t`Password`} value={password} />}
      {hasCode && <LiveCodeRow entry={otpEntry} />}
    </Card>
  )
}

function DetailsCard({ login: { urls, notes, tags } }: { login: Login }) {
  const { t } = useLingui()
  const { revealNeedsBiometric } = useVaultSettings()
  if (urls.length === 0 && notes === '' && tags.length === 0) return null
  const NotesRow = revealNeedsBiometric ? SecretRow : DetailRow
  return (
    <Card>
      {urls.map((url, index) => (
        <WebsiteRow key={index} url={url} />
      ))}
      {notes !== '' && <NotesRow label={t`Notes`} value={notes} />}
      {tags.length > 0 && <DetailRow label={t`Tags`} value={tags.join(', ')} />}
    </Card>
  )
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } })
