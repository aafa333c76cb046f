import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Header, Notice, Screen } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useEnsurePermissions } from '@/hooks/useEnsurePermissions';
import { useRunTask } from '@/hooks/useRunTask';
import { useServices } from '@/hooks/useServices';
import type { MainScreenProps } from '@/navigation/routes';
import { AccessibilitySetupSheet } from '@/screens/screenShare/views/AccessibilitySetupSheet';
import type { ReachabilityCheck } from '@/services/reachability/ReachabilityService';

import { CheckCard } from './CheckCard';

function SummaryNotice({ problemCount }: { problemCount: number }): ReactNode {
  const { t } = useTranslation();
  const { pushGateway } = useServices().adapters;
  if (!pushGateway) {
    return (
      <Notice
        title={t('reachability.foregroundOnly.title')}
        message={t('reachability.foregroundOnly.message')}
      />
    );
  }
  if (problemCount === 0) return <Notice tone="success" message={t('reachability.ready')} />;
  return (
    <Notice
      title={t('reachability.problems', { count: problemCount })}
      message={t('reachability.problemsHint')}
    />
  );
}

/** "Make sure calls reach you": each setting that a call depends on, with one button. */
export function ReachabilityScreen({ navigation }: MainScreenProps<'Reachability'>): ReactNode {
  const { t } = useTranslation();
  const { deliveryPermissions, inputInjector, permissions } = useServices().adapters;
  const { backgroundDelivery, reachability } = useAccount();
  const { checks, problemCount } = useStore(reachability.store);
  const ensurePermissions = useEnsurePermissions();
  const runTask = useRunTask();
  const [isSetupSheetOpen, setIsSetupSheetOpen] = useState(false);
  const nextStep = checks.find(({ isPassed, isRequired }) => isRequired && !isPassed);

  useEffect(() => {
    runTask('reachability.refresh', reachability.refreshChecks());
    runTask('reachability.markReviewed', reachability.markReviewed());
  }, [reachability, runTask]);
  useEffect(
    () => inputInjector?.subscribeToPermission(() => setIsSetupSheetOpen(false)),
    [inputInjector],
  );

  async function changeSetting({ name, isPassed }: ReachabilityCheck): Promise<void> {
    switch (name) {
      case 'backgroundDelivery':
        await backgroundDelivery.setEnabled(!isPassed);
        break;
      case 'microphone':
        if (isPassed) await permissions.openSystemSettings?.();
        else await ensurePermissions('microphone');
        break;
      case 'remoteHelp':
        if (isPassed) await inputInjector?.openSettings('accessibility');
        else setIsSetupSheetOpen(true);
        break;
      default:
        if (isPassed) await deliveryPermissions?.openSettings(name);
        else await deliveryPermissions?.requestPermission(name);
    }
    await reachability.refreshChecks();
  }

  return (
    <Screen
      header={<Header title={t('reachability.shortTitle')} onBack={() => navigation.goBack()} />}
    >
      {checks.length > 0 && <SummaryNotice problemCount={problemCount} />}
      {checks.map((check) => (
        <CheckCard
          key={check.name}
          check={check}
          isNextStep={check === nextStep}
          onPress={() => runTask('reachability.changeSetting', changeSetting(check))}
        />
      ))}
      {isSetupSheetOpen && inputInjector && (
        <AccessibilitySetupSheet
          name={t('reachability.unnamedHelper')}
          closeLabel={t('permissions.notNow')}
          onOpenSettings={(page) =>
            runTask('reachability.openSettings', inputInjector.openSettings(page))
          }
          onClose={() => setIsSetupSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
