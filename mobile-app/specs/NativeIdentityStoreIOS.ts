import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** Replaces the content of ASCredentialIdentityStore. It does nothing while Sixfold is not a provider. */
  replaceIdentities(identitiesJson: string): Promise<void>
}

export default TurboModuleRegistry.get<Spec>('SixfoldIdentityStore')
