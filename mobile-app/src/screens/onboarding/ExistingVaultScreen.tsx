import { useLingui } from '@lingui/react/macro'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { useAccessNavigation } from '../../navigation/accessNavigation'
import { RestoreSourceRows } from './RestoreSourceRows'

export function ExistingVaultScreen() {
  const { t } = useLingui()
  return (
    <Screen onBack={useAccessNavigation().goBack}>
      <PageIntro
        title={t`Welcome back`}
        message={t`Bring your Sixfold vault to this phone.`}
      />
      <RestoreSourceRows
        footnote={t`Coming from another app? Create a vault first, then choose Import.`}
      />
    </Screen>
  )
}
