import { checkTurboModules } from '../../../scripts/phone/checkTurboModules';

const SPEC = `
import { type TurboModule, TurboModuleRegistry } from 'react-native';
export interface Spec extends TurboModule {
  startTorch(level: number, durationMs: number): Promise<void>;
  getLevel(): Promise<number>;
  stopTorch(): void;
}
export default TurboModuleRegistry.getEnforcing<Spec>('Torch');`;

const KOTLIN = `
class TorchModule(context: ReactApplicationContext) : NativeTorchSpec(context) {
    override fun startTorch(level: Double, durationMs: Double, promise: Promise) {}
    override fun getLevel(promise: Promise) {}
    override fun stopTorch() {}
}`;

const OBJECTIVE_C = `
@implementation PLTorchModule
- (void)startTorch:(double)level
        durationMs:(double)durationMs
           resolve:(RCTPromiseResolveBlock)resolve
            reject:(RCTPromiseRejectBlock)reject {}
- (void)getLevel:(RCTPromiseResolveBlock)resolve reject:(RCTPromiseRejectBlock)reject {}
- (void)stopTorch
{}
- (std::shared_ptr<TurboModule>)getTurboModule:(const ObjCTurboModule::InitParams &)params {}
@end`;

const FILES = {
  'package.json': '{"codegenConfig":{"ios":{"modulesProvider":{"Torch":"PLTorchModule"}}}}',
  'src/specs/NativeTorch.ts': SPEC,
  'android/TorchModule.kt': KOTLIN,
  'android/PorchlightPackage.kt': 'NativeTorchSpec.NAME to ::TorchModule',
  'ios/PLTorchModule.mm': OBJECTIVE_C,
};

test('accepts a module that both platforms implement', () => {
  expect(checkTurboModules(FILES)).toEqual([]);
});

test('accepts an Android-only module without an iOS class', () => {
  const files = {
    ...FILES,
    'src/specs/NativeTorch.ts': SPEC.replace("'Torch'", "'TorchAndroid'"),
    'ios/PLTorchModule.mm': '',
  };

  expect(checkTurboModules(files)).toEqual([]);
});

test.each([
  ['no Kotlin class extends NativeTorchSpec', { 'android/TorchModule.kt': '' }],
  [
    'Kotlin does not implement stopTorch',
    { 'android/TorchModule.kt': KOTLIN.replace('override fun stop', '// override fun stop') },
  ],
  ['not registered in PorchlightPackage.kt', { 'android/PorchlightPackage.kt': '' }],
  [
    'not registered in codegenConfig.ios.modulesProvider',
    { 'package.json': '{"codegenConfig":{"ios":{"modulesProvider":{}}}}' },
  ],
  ['no Objective-C++ file implements PLTorchModule', { 'ios/PLTorchModule.mm': '' }],
  [
    'PLTorchModule does not implement startTorch:durationMs:resolve:reject:',
    { 'ios/PLTorchModule.mm': OBJECTIVE_C.replace('durationMs:', 'duration:') },
  ],
])('reports "%s"', (expectedError, changedFiles) => {
  expect(checkTurboModules({ ...FILES, ...changedFiles })).toEqual([`Torch: ${expectedError}`]);
});
