import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Header, Icon, RadioGroup, Screen, SectionTitle } from '@/components';
import { FONT_SCALES } from '@/models/displaySettings';
import type { MainScreenProps } from '@/navigation/routes';
import { getTextStyle } from '@/theme';

import { useDisplaySettings } from './useDisplaySettings';

const TEXT_SIZES = ['standard', 'large', 'larger', 'largest'] as const;

export function AppearanceScreen({ navigation }: MainScreenProps<'Appearance'>): ReactNode {
  const { t } = useTranslation();
  const [settings, updateSettings] = useDisplaySettings();
  const systemOption = { value: 'system', title: t('display.system') } as const;
  const textSizeOptions = TEXT_SIZES.map((textSize) => ({
    value: textSize,
    title: t(`display.textSizes.${textSize}`),
    preview: (
      <AppText color="primary" style={getTextStyle('bodyStrong', FONT_SCALES[textSize])}>
        {t('display.textSample')}
      </AppText>
    ),
  }));

  return (
    <Screen header={<Header title={t('display.appearance')} onBack={() => navigation.goBack()} />}>
      <SectionTitle>{t('display.textSize')}</SectionTitle>
      <RadioGroup
        label={t('display.textSize')}
        options={[systemOption, ...textSizeOptions]}
        selectedValue={settings.textSize}
        onSelect={(textSize) => updateSettings({ textSize })}
      />
      <SectionTitle>{t('display.colorScheme')}</SectionTitle>
      <RadioGroup
        label={t('display.colorScheme')}
        options={[
          systemOption,
          {
            value: 'light',
            title: t('display.light'),
            preview: <Icon glyph={Sun} color="primary" />,
          },
          {
            value: 'dark',
            title: t('display.dark'),
            preview: <Icon glyph={Moon} color="primary" />,
          },
        ]}
        selectedValue={settings.colorScheme}
        onSelect={(colorScheme) => updateSettings({ colorScheme })}
      />
    </Screen>
  );
}
