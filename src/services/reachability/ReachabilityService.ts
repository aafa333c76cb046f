import { createStore } from 'zustand/vanilla';

import type { DeliveryPermissionName } from '@/platform/DeliveryPermissions';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { Database } from '@/storage/Database';
import { defineRecord } from '@/storage/recordKeys';

import type { BackgroundDeliveryService } from './BackgroundDeliveryService';

export type CheckName = DeliveryPermissionName | 'backgroundDelivery' | 'microphone' | 'remoteHelp';

export interface ReachabilityCheck {
  name: CheckName;
  isPassed: boolean;
  /** False if calls arrive without it. */
  isRequired: boolean;
}

export interface ReachabilityState {
  /** Only the checks that apply to this phone. */
  checks: ReachabilityCheck[];
  /** The number of required checks that fail. */
  problemCount: number;
  /** True once the user has opened the checks. */
  isReviewed: boolean;
}

const CHECK_NAMES: CheckName[] = [
  'notifications',
  'fullScreenCalls',
  'backgroundDelivery',
  'batteryExemption',
  'microphone',
  'remoteHelp',
];

export const reachabilityReviewedRecord = defineRecord<boolean>('isReachabilityReviewed');

type AdapterName =
  'deliveryPermissions' | 'inputInjector' | 'lifecycle' | 'permissions' | 'pushGateway';

interface ReachabilityDependencies extends Pick<PlatformAdapters, AdapterName> {
  backgroundDelivery: BackgroundDeliveryService;
  crashLog: CrashLog;
  database: Database;
}

/** The state of "Make sure calls reach you". */
export class ReachabilityService {
  readonly store = createStore<ReachabilityState>(() => ({
    checks: [],
    problemCount: 0,
    isReviewed: false,
  }));
  private subscriptions: (Unsubscribe | undefined)[] = [];

  constructor(private readonly dependencies: ReachabilityDependencies) {}

  async start(): Promise<void> {
    const { backgroundDelivery, crashLog, database, inputInjector, lifecycle } = this.dependencies;
    const [isReviewed = false] = await database.getReadable([reachabilityReviewedRecord]);
    this.store.setState({ isReviewed });

    const startRefresh = (): void =>
      crashLog.runInBackground('reachability.refresh', this.refreshChecks());
    this.subscriptions = [
      backgroundDelivery.store.subscribe(startRefresh),
      inputInjector?.subscribeToPermission(startRefresh),
      // The system reports no change of a permission, but the user leaves the app to make one.
      lifecycle.subscribe((isForeground) => {
        if (isForeground) startRefresh();
      }),
    ];
    startRefresh();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe?.();
  }

  async refreshChecks(): Promise<void> {
    const results = await Promise.all(CHECK_NAMES.map((name) => this.runCheck(name)));
    const checks = CHECK_NAMES.flatMap((name, index) => {
      const isPassed = results[index];
      return isPassed === undefined ? [] : { name, isPassed, isRequired: name !== 'remoteHelp' };
    });
    const problems = checks.filter(({ isPassed, isRequired }) => isRequired && !isPassed);
    this.store.setState({ checks, problemCount: problems.length });
  }

  async markReviewed(): Promise<void> {
    if (this.store.getState().isReviewed) return;
    await this.dependencies.database.runTransaction((transaction) => {
      transaction.set(reachabilityReviewedRecord, true);
      transaction.afterCommit(() => this.store.setState({ isReviewed: true }));
    });
  }

  /** Resolves to undefined if the check does not apply to this platform. */
  private async runCheck(name: CheckName): Promise<boolean | undefined> {
    const { backgroundDelivery, deliveryPermissions, inputInjector, permissions, pushGateway } =
      this.dependencies;
    switch (name) {
      case 'backgroundDelivery':
        return pushGateway ? backgroundDelivery.store.getState().isEnabled : undefined;
      case 'microphone':
        return (await permissions.getStatus('microphone')) === 'granted';
      case 'remoteHelp':
        return inputInjector?.hasPermission();
      default:
        return deliveryPermissions?.isGranted(name);
    }
  }
}
