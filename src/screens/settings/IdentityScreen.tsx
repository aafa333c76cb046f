import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  AppText,
  Card,
  CodeGrid,
  Header,
  ProfileHeading,
  Row,
  RowGroup,
  Screen,
  SectionTitle,
} from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import type { MainScreenProps } from '@/navigation/routes';
import { LabelSheet } from '@/screens/contacts/LabelSheet';
import { ProfilePhotoSheet } from '@/screens/profilePhoto/ProfilePhotoSheet';
import { useProfilePhotoEditor } from '@/screens/profilePhoto/useProfilePhotoEditor';

export function IdentityScreen({ navigation }: MainScreenProps<'Identity'>): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { identity, profile, profilePhotos } = useAccount();
  const { label, createdAt } = useStore(profile.store);
  const hasPhoto = useStore(
    profilePhotos.store,
    ({ urisByFingerprint }) => urisByFingerprint[identity.fingerprint] !== undefined,
  );
  const photoEditor = useProfilePhotoEditor();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Screen
      header={<Header title={t('settings.identity.title')} onBack={() => navigation.goBack()} />}
    >
      <ProfileHeading
        fingerprint={identity.fingerprint}
        label={label}
        title={label || t('settings.identity.unnamed')}
        message={t('settings.identity.created', { dayAndTime: formatDayAndTime(createdAt) })}
      />
      <RowGroup>
        <Row
          icon={Pencil}
          title={t('settings.identity.label')}
          subtitle={label || t('settings.identity.labelEmpty')}
          onPress={() => setIsEditing(true)}
        />
        <Row
          icon={Camera}
          title={t('profilePhoto.title')}
          subtitle={t(hasPhoto ? 'profilePhoto.visibility' : 'profilePhoto.notSet')}
          onPress={photoEditor.openSheet}
        />
      </RowGroup>
      <SectionTitle>{t('settings.identity.fingerprint')}</SectionTitle>
      <Card>
        <CodeGrid code={identity.fingerprint} groupLength={4} testID="fingerprint" />
      </Card>
      <AppText variant="caption" color="textMuted">
        {t('settings.identity.fingerprintHint')}
      </AppText>
      <ProfilePhotoSheet editor={photoEditor} hasPhoto={hasPhoto} />
      {isEditing && (
        <LabelSheet
          title={t('settings.identity.labelTitle')}
          fieldLabel={t('onboarding.labelField')}
          hint={t('settings.identity.labelHint')}
          initialValue={label}
          onSave={(newLabel) => profile.setLabel(newLabel)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
