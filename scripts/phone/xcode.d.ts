/** The `xcode` package ships no types. These cover the part that the phone checks use. */
declare module 'xcode' {
  /** Objects by id. Each `<id>_comment` key holds a string. */
  export type Section<Entry> = Record<string, Entry | string>;

  export interface BuildPhase {
    files: { value: string }[];
  }

  export interface ProjectObjects {
    PBXBuildFile: Record<string, { fileRef: string }>;
    PBXFileReference: Record<string, { path: string }>;
    PBXResourcesBuildPhase: Section<BuildPhase>;
    PBXSourcesBuildPhase: Section<BuildPhase>;
  }

  export function project(filePath: string): {
    parseSync(): { hash: { project: { objects: ProjectObjects } } };
  };
}
