/** Reads and validates the operator's configuration for a release build. */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type OperatorConfig, parseOperatorConfig } from '../src/models/operatorConfig';

export const CONFIG_FILE_NAME = 'porchlight.config.json';
export const EXAMPLE_CONFIG_FILE_NAME = 'porchlight.config.example.json';

export function readOperatorConfig(projectDirectory: string): OperatorConfig {
  const configPath = path.join(projectDirectory, CONFIG_FILE_NAME);
  if (!existsSync(configPath)) {
    throw new Error(
      `${CONFIG_FILE_NAME} does not exist. Copy ${EXAMPLE_CONFIG_FILE_NAME} and set its values.`,
    );
  }
  try {
    return parseOperatorConfig(JSON.parse(readFileSync(configPath, 'utf8')));
  } catch (cause) {
    throw new Error(`${CONFIG_FILE_NAME} is invalid. ${(cause as Error).message}`, { cause });
  }
}
