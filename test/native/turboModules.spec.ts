import path from 'node:path'
import ts from 'typescript'
import { findCaptures, findFiles, packageJson, readText } from './projectFiles'

interface SpecMethod {
  name: string
  parameterNames: string[]
  isAsync: boolean
}

function parseMethods(file: string): SpecMethod[] {
  const source = ts.createSourceFile(
    file,
    readText(file),
    ts.ScriptTarget.Latest
  )
  return source.statements
    .filter(ts.isInterfaceDeclaration)
    .flatMap((declaration) => declaration.members.filter(ts.isMethodSignature))
    .map((method) => ({
      name: method.name.getText(source),
      parameterNames: method.parameters.map(({ name }) => name.getText(source)),
      isAsync: method.type?.getText(source).startsWith('Promise<') ?? false
    }))
}

// Codegen limits a spec whose name ends in Android or IOS to that platform.
const specs = findFiles('specs', /\/Native\w+\.ts$/).map((file) => ({
  name: path.parse(file).name,
  moduleName: findCaptures(readText(file), /<Spec>\(\s*'(\w+)'/g).join(),
  methods: parseMethods(file)
}))

function findSource(directory: string, extension: RegExp, content: RegExp) {
  const sources = findFiles(directory, extension).map(readText)
  return sources.find((source) => content.test(source)) ?? ''
}

describe.each(specs.filter(({ name }) => !name.endsWith('IOS')))(
  '$name on Android',
  (spec) => {
    const superclassCall = new RegExp(`:\\s*${spec.name}Spec\\(`)
    const source = findSource('android', /\.kt$/, superclassCall)

    it('is registered in a package', () => {
      const registration = new RegExp(`${spec.name}Spec\\.NAME`)

      expect(findSource('android', /Package\.kt$/, registration)).not.toBe('')
    })

    it.each(spec.methods)('implements $name', (method) => {
      const signatures = findCaptures(
        source,
        new RegExp(`override fun ${method.name}\\(([^)]*)\\)`, 'g')
      )

      expect(signatures.map((text) => findCaptures(text, /(\w+):/g))).toEqual([
        [...method.parameterNames, ...(method.isAsync ? ['promise'] : [])]
      ])
    })
  }
)

/** Codegen labels every parameter but the first with its name. */
function buildSelector({ name, parameterNames, isAsync }: SpecMethod): string {
  const labels = [...parameterNames, ...(isAsync ? ['resolve', 'reject'] : [])]
  if (labels.length === 0) return name
  return `${[name, ...labels.slice(1)].join(':')}:`
}

function parseSelectors(source: string): string[] {
  return findCaptures(source, /^- \([^)]+\)([^{]+)\{/gm).map((signature) =>
    signature.replaceAll(/\([^)]+\)\w+|\s/g, '')
  )
}

describe.each(specs.filter(({ name }) => !name.endsWith('Android')))(
  '$name on iOS',
  (spec) => {
    const conformance = new RegExp(`<${spec.name}Spec>`)
    const source = findSource('ios', /\.mm$/, conformance)

    it('is registered in codegenConfig', () => {
      const { modulesProvider } = packageJson.codegenConfig.ios

      expect(findCaptures(source, /@implementation (\w+)/g)).toEqual([
        modulesProvider[spec.moduleName]
      ])
    })

    it('has the module name of the spec', () => {
      expect(source).toContain(`return @"${spec.moduleName}";`)
    })

    it.each(spec.methods)('implements $name', (method) => {
      expect(parseSelectors(source)).toContain(buildSelector(method))
    })
  }
)
