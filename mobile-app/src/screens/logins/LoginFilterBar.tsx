import { useLingui } from '@lingui/react/macro'
import {
  LOGIN_LIST_OPTIONS,
  type LoginFilter,
  type LoginSortOrder
} from '@sixfold/vault-core/logins/listLogins'
import type { SecurityReport } from '@sixfold/vault-core/passwords/securityReport'
import { useState } from 'react'
import { Chip } from '../../components/Chip'
import { IconButton } from '../../components/IconButton'
import { OptionSheet, type Option } from '../../components/OptionSheet'
import { reportError } from '../../components/reportError'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useSession } from '../../stores/scopes'
import { useDocument } from '../../stores/vaultHooks'
import { FilterBar } from '../home/FilterBar'
import { useRequirePremium } from '../premium/useRequirePremium'
import { ISSUE_APPEARANCES } from '../security/issueAppearances'

const PASSWORD_ISSUE_KINDS = ['breached', 'reused', 'weak'] as const

interface LoginFilterBarProps {
  report: SecurityReport
  filter: LoginFilter
  onChange: (filter: LoginFilter) => void
}

export function LoginFilterBar({
  report,
  filter,
  onChange
}: LoginFilterBarProps) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const requirePremium = useRequirePremium()
  const { atRiskCount, issueCounts } = report
  const loginCount = report.statusByLoginId.size
  const issueOptions = PASSWORD_ISSUE_KINDS.filter(
    (kind) => issueCounts[kind] > 0 || kind === filter
  ).map((kind) => ({
    value: kind,
    label: `${t(ISSUE_APPEARANCES[kind].label)} ${issueCounts[kind]}`
  }))
  const options: Option<LoginFilter>[] = [
    { value: 'all', label: t`All ${loginCount}` },
    { value: 'atRisk', label: t`At risk ${atRiskCount}` },
    { value: 'withTwoFactor', label: t`With 2FA` },
    ...issueOptions
  ]

  return (
    <FilterBar
      trailing={
        <>
          <IconButton
            icon="dice-5-outline"
            label={t`Password generator`}
            onPress={() => requirePremium() && navigation.navigate('Generator')}
          />
          <LoginSortButton />
        </>
      }
    >
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === filter}
          onPress={() => onChange(value)}
        />
      ))}
    </FilterBar>
  )
}

function LoginSortButton() {
  const { t } = useLingui()
  const session = useSession()
  const [isOpen, setIsOpen] = useState(false)
  const listOptions = useDocument(LOGIN_LIST_OPTIONS)
  const options: Option<LoginSortOrder>[] = [
    { value: 'name', label: t`Name`, icon: 'sort-alphabetical-variant' },
    { value: 'newest', label: t`Newest`, icon: 'clock-outline' },
    { value: 'oldestPassword', label: t`Oldest password`, icon: 'history' }
  ]
  return (
    <>
      <IconButton icon="sort" label={t`Sort`} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        title={t`Sort by`}
        options={options}
        value={listOptions.sortOrder}
        onChange={(sortOrder) =>
          session
            .updateDocument(LOGIN_LIST_OPTIONS, () => ({ sortOrder }))
            .catch(reportError)
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
