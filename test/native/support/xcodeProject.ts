import path from 'node:path';

import { project } from 'xcode';

import { readText, resolvePath } from './repository';

export const PROJECT_PATH = 'ios/Wishbow.xcodeproj/project.pbxproj';

type Reference = { value: string };

/** The union of the fields that the checks read from the project's object types. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: Reference[];
  buildPhases?: Reference[];
  files?: Reference[];
  fileRef?: string;
  dependencies?: Reference[];
  target?: string;
  buildConfigurationList?: string;
  buildConfigurations?: Reference[];
  buildSettings?: Record<string, unknown>;
}

const sections = project(resolvePath(PROJECT_PATH)).parseSync().hash.project.objects;

export const objects = new Map(
  Object.values(sections)
    .flatMap(section => Object.entries(section))
    .filter(([id]) => !id.endsWith('_comment')) as [string, ProjectObject][],
);

function unquote(value: unknown): string {
  return String(value ?? '').replace(/^"|"$/g, '');
}

export function getObject(id: string | undefined): ProjectObject {
  const object = objects.get(id ?? '');
  if (object === undefined) {
    throw new Error(`${PROJECT_PATH} has no object with id ${id}`);
  }
  return object;
}

export function getTarget(name: string): ProjectObject {
  const entry = [...objects].find(
    ([, object]) => object.isa === 'PBXNativeTarget' && object.name === name,
  );
  return getObject(entry?.[0]);
}

/** Returns the path of a file or group from the repository root. */
export function getPath(id: string): string {
  const parent = [...objects].find(([, object]) =>
    object.children?.some(child => child.value === id),
  );
  return path.join(parent ? getPath(parent[0]) : 'ios', unquote(getObject(id).path));
}

export function getBuildFileNames(targetName: string, phaseType: string): string[] {
  return (getTarget(targetName).buildPhases ?? [])
    .map(({ value }) => getObject(value))
    .filter(phase => phase.isa === phaseType)
    .flatMap(phase => phase.files ?? [])
    .map(({ value }) => getObject(getObject(value).fileRef))
    .map(file => path.basename(unquote(file.path ?? file.name)));
}

export function getBuildSetting(
  targetName: string,
  configurationName: string,
  key: string,
): string {
  const configuration = getObject(getTarget(targetName).buildConfigurationList)
    .buildConfigurations?.map(({ value }) => getObject(value))
    .find(({ name }) => name === configurationName);
  return unquote(configuration?.buildSettings?.[key]);
}

/** Replaces each `$(NAME)` in `text`, innermost first, with its value from the xcconfig files. */
export function expandVariables(text: string, configurationName: string): string {
  const xcconfig = readText('ios/Generated.xcconfig') + readText('ios/Wishbow.xcconfig');
  const variables = new Map(
    [...xcconfig.matchAll(/^(\w+) = (.*)$/gm)].map(match => [match[1], match[2]]),
  );
  variables.set('CONFIGURATION', configurationName);

  const expandedText = text.replace(
    /\$\((\w+)\)/g,
    (_reference, name: string) => variables.get(name) ?? '',
  );
  return expandedText === text ? text : expandVariables(expandedText, configurationName);
}
