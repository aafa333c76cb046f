/** Compares the Xcode project's build phases with the sources and fonts on disk, by file name. */
import path from 'node:path';

import { type BuildPhase, project as openProject, type ProjectObjects, type Section } from 'xcode';

import { findPaths, getContent, type ProjectFiles } from './ProjectFiles';

/** Names of the files in the build phases of all targets. */
export interface XcodeBuildInputs {
  sourceNames: string[];
  resourceNames: string[];
}

function listFileNames(objects: ProjectObjects, phases: Section<BuildPhase>): string[] {
  return Object.values(phases)
    .flatMap((phase) => (typeof phase === 'string' ? [] : phase.files))
    .flatMap((buildFile) => objects.PBXBuildFile[buildFile.value]?.fileRef ?? [])
    .flatMap((referenceId) => objects.PBXFileReference[referenceId]?.path ?? [])
    .map((quotedPath) => path.basename(quotedPath.replaceAll('"', '')));
}

export function readXcodeBuildInputs(): XcodeBuildInputs {
  const parsedProject = openProject('ios/Porchlight.xcodeproj/project.pbxproj').parseSync();
  const { objects } = parsedProject.hash.project;
  return {
    sourceNames: listFileNames(objects, objects.PBXSourcesBuildPhase),
    resourceNames: listFileNames(objects, objects.PBXResourcesBuildPhase),
  };
}

function findFileNames(files: ProjectFiles, pathPattern: RegExp): string[] {
  return findPaths(files, pathPattern).map((filePath) => path.basename(filePath));
}

export function checkXcodeProject(files: ProjectFiles, buildInputs: XcodeBuildInputs): string[] {
  const sourceNames = findFileNames(files, /^ios\/.+\.(swift|mm?|c|cpp)$/);
  const resourceNames = findFileNames(files, /\.(storyboard|ttf|xcprivacy)$/);
  const infoPlist = getContent(files, 'ios/Porchlight/Info.plist');

  return [
    ...sourceNames
      .filter((name) => !buildInputs.sourceNames.includes(name))
      .map((name) => `${name} is not in a Sources build phase`),
    ...buildInputs.sourceNames
      .filter((name) => !sourceNames.includes(name))
      .map((name) => `${name} is in a Sources build phase but does not exist`),
    ...resourceNames
      .filter((name) => !buildInputs.resourceNames.includes(name))
      .map((name) => `${name} is not in a Resources build phase`),
    ...findFileNames(files, /\.ttf$/)
      .filter((name) => !infoPlist.includes(`<string>${name}</string>`))
      .map((name) => `${name} is not in UIAppFonts`),
  ];
}
