/**
 * Jest's `node` environment with an ordinary global object. In Jest's own, every read of a global,
 * such as `Object` or `__DEV__`, calls a C++ interceptor that V8 cannot optimise.
 */
const vm = require('node:vm');

const { ModernFakeTimers } = require('@jest/fake-timers');
const { ModuleMocker } = require('jest-mock');
const { installCommonGlobals } = require('jest-util');

/** Newer versions of Node.js warn when `localStorage` is read without `--localstorage-file`. */
const NODE_GLOBAL_NAMES = Object.getOwnPropertyNames(globalThis).filter(
  (name) => name !== 'localStorage',
);

function createGlobalObject() {
  const global = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  for (const name of NODE_GLOBAL_NAMES) {
    if (!(name in global)) global[name] = globalThis[name];
  }
  // With Node's constructors, `instanceof` accepts the bytes that Node's modules return.
  return Object.assign(global, { global, ArrayBuffer, Uint8Array });
}

module.exports = class TestEnvironment {
  constructor({ projectConfig }) {
    this.options = projectConfig.testEnvironmentOptions;
    this.global = installCommonGlobals(createGlobalObject(), projectConfig.globals);
    this.moduleMocker = new ModuleMocker(this.global);
    this.fakeTimersModern = new ModernFakeTimers({ config: projectConfig, global: this.global });
  }

  async setup() {}

  async teardown() {
    this.fakeTimersModern.dispose();
  }

  exportConditions() {
    return this.options.exportConditions;
  }

  getVmContext() {
    return this.global;
  }
};
