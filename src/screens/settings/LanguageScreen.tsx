import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, RadioGroup, Screen } from '@/components';
import { LANGUAGE_AUTONYMS, LANGUAGES } from '@/models/language';
import type { MainScreenProps } from '@/navigation/routes';

import { useDisplaySettings } from './useDisplaySettings';

export function LanguageScreen({ navigation }: MainScreenProps<'Language'>): ReactNode {
  const { t } = useTranslation();
  const [settings, updateSettings] = useDisplaySettings();

  return (
    <Screen header={<Header title={t('display.language')} onBack={() => navigation.goBack()} />}>
      <RadioGroup
        label={t('display.language')}
        options={[
          { value: 'system', title: t('display.system') },
          ...LANGUAGES.map((language) => ({ value: language, title: LANGUAGE_AUTONYMS[language] })),
        ]}
        selectedValue={settings.language}
        onSelect={(language) => updateSettings({ language })}
      />
    </Screen>
  );
}
