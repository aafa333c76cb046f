import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Header, HEADER_MAX_FONT_SCALE } from '@/components';
import { useAccount } from '@/hooks/useAccount';

/** Has the Lock button while the Vault is unlocked. */
export function VaultTabHeader(): ReactNode {
  const { t } = useTranslation();
  const { vault } = useAccount();
  const { session } = useStore(vault.store);
  return (
    <Header
      title={t('vault.title')}
      icon={session ? LockKeyholeOpen : LockKeyhole}
      trailing={
        session && (
          <Button
            label={t('vault.lock')}
            icon={LockKeyhole}
            variant="header"
            maxFontScale={HEADER_MAX_FONT_SCALE}
            onPress={() => vault.lockVault()}
          />
        )
      }
    />
  );
}
