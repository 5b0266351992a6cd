import path from 'node:path'
import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode'
import { APP_DIRECTORY } from './projectFiles'

export const PROJECT_FILE = 'ios/Sixfold.xcodeproj/project.pbxproj'

const project = XcodeProject.open(path.join(APP_DIRECTORY, PROJECT_FILE))

/** Paths are relative to mobile-app. Build products, such as an embedded extension, are left out. */
function listInputFiles(target: PBXNativeTarget): string[] {
  return target.props.buildPhases
    .flatMap((phase) => phase.props.files)
    .map((buildFile) => buildFile.props.fileRef)
    .filter((reference) => PBXFileReference.is(reference))
    .filter((reference) => reference.props.sourceTree === '<group>')
    .map((reference) => path.relative(APP_DIRECTORY, reference.getRealPath()))
}

export const xcodeTargets = project.rootObject.props.targets
  .filter((target) => PBXNativeTarget.is(target))
  .map((target) => ({
    name: target.props.name,
    inputFiles: listInputFiles(target),
    configurations:
      target.props.buildConfigurationList.props.buildConfigurations.map(
        ({ props }) => ({ name: props.name, settings: props.buildSettings })
      )
  }))
