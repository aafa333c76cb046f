/** Compares each TurboModule spec with its Kotlin and Objective-C++ implementations. */
import type {
  NativeModulePropertyShape,
  NativeModuleSchema,
} from '@react-native/codegen/lib/CodegenSchema';
import { TypeScriptParser } from '@react-native/codegen/lib/parsers/typescript/parser';

import {
  findCaptures,
  findPaths,
  findSources,
  getContent,
  type ProjectFiles,
} from './ProjectFiles';

interface PackageManifest {
  codegenConfig: { ios: { modulesProvider: Record<string, string> } };
}

function checkKotlinModule(
  files: ProjectFiles,
  specClassName: string,
  { moduleName, spec }: NativeModuleSchema,
): string[] {
  const subclassPattern = new RegExp(`:\\s*${specClassName}\\(`);
  const source = findSources(files, /\.kt$/).find((code) => subclassPattern.test(code));
  if (source === undefined) {
    return [`${moduleName}: no Kotlin class extends ${specClassName}`];
  }

  const overriddenNames = findCaptures(source, /override fun (\w+)\(/g);
  const errors = spec.methods
    .map(({ name }) => (name === 'getConstants' ? 'getTypedExportedConstants' : name))
    .filter((name) => !overriddenNames.includes(name))
    .map((name) => `${moduleName}: Kotlin does not implement ${name}`);

  const packageSources = findSources(files, /\/PorchlightPackage\.kt$/);
  if (!packageSources.some((code) => code.includes(`${specClassName}.NAME`))) {
    errors.push(`${moduleName}: not registered in PorchlightPackage.kt`);
  }
  return errors;
}

/** Returns the selector that codegen declares, such as `readFile:encoding:resolve:reject:`. */
function getExpectedSelector({ name, typeAnnotation }: NativeModulePropertyShape): string {
  const signature =
    typeAnnotation.type === 'NullableTypeAnnotation'
      ? typeAnnotation.typeAnnotation
      : typeAnnotation;
  const parameterNames = signature.params.map((parameter) => parameter.name);
  if (signature.returnTypeAnnotation.type === 'PromiseTypeAnnotation') {
    parameterNames.push('resolve', 'reject');
  }
  return parameterNames.length === 0 ? name : `${[name, ...parameterNames.slice(1)].join(':')}:`;
}

function findImplementedSelectors(source: string): string[] {
  return findCaptures(source, /^-\s*(\([^{;]+)\{/gm).map((signature) => {
    const untypedSignature = signature.replace(/\([^)]*\)/g, ' ');
    return untypedSignature.match(/\w+:/g)?.join('') ?? untypedSignature.trim();
  });
}

/** Xcode only warns about a missing or misspelt selector, and the call then fails at run time. */
function checkIosModule(files: ProjectFiles, { moduleName, spec }: NativeModuleSchema): string[] {
  const { codegenConfig } = JSON.parse(getContent(files, 'package.json')) as PackageManifest;
  const className = codegenConfig.ios.modulesProvider[moduleName];
  if (className === undefined) {
    return [`${moduleName}: not registered in codegenConfig.ios.modulesProvider`];
  }

  const classPattern = new RegExp(`@implementation ${className}\\b`);
  const source = findSources(files, /\.mm$/).find((code) => classPattern.test(code));
  if (source === undefined) {
    return [`${moduleName}: no Objective-C++ file implements ${className}`];
  }

  const implementedSelectors = findImplementedSelectors(source);
  return [...spec.methods.map(getExpectedSelector), 'getTurboModule:']
    .filter((selector) => !implementedSelectors.includes(selector))
    .map((selector) => `${moduleName}: ${className} does not implement ${selector}`);
}

export function checkTurboModules(files: ProjectFiles): string[] {
  const parser = new TypeScriptParser();
  const modules = findPaths(files, /\/specs\/Native\w+\.ts$/).flatMap((specPath) =>
    Object.entries(parser.parseString(getContent(files, specPath), specPath).modules),
  );

  const errors: string[] = [];
  for (const [specName, schema] of modules) {
    if (schema.type !== 'NativeModule') continue;
    if (!schema.excludedPlatforms?.includes('android')) {
      errors.push(...checkKotlinModule(files, `${specName}Spec`, schema));
    }
    if (!schema.excludedPlatforms?.includes('iOS')) {
      errors.push(...checkIosModule(files, schema));
    }
  }
  return errors;
}
