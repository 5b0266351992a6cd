import { useLingui } from '@lingui/react/macro'
import { Button } from '../../../components/Button'
import { useSession } from '../../../stores/scopes'
import { GeneratorPanel } from '../../generator/GeneratorPanel'
import { useGenerator } from '../../generator/useGenerator'
import { SheetScreen } from './SheetScreen'

interface GeneratorStepProps {
  onUse: (password: string) => void
  onBack: () => void
}

export function GeneratorStep({ onUse, onBack }: GeneratorStepProps) {
  const { t } = useLingui()
  const generator = useGenerator(useSession())
  const password = generator.result?.password ?? ''
  return (
    <SheetScreen
      title={t`Password generator`}
      onBack={onBack}
      footer={
        <Button
          label={t`Use this password`}
          isDisabled={password === ''}
          onPress={() => onUse(password)}
        />
      }
    >
      <GeneratorPanel generator={generator} />
    </SheetScreen>
  )
}
