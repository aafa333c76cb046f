import type { TFunction } from 'i18next';
import { useContext } from 'react';
import { I18nContext } from 'react-i18next';

/**
 * The `t` of `useTranslation`, for code that runs in every row of a list. `useTranslation` copies
 * the i18next instance and subscribes to it on each mount. Neither is needed, because
 * `DesignSystemProvider` replaces the instance when the language changes.
 */
export function useTranslateFunction(): TFunction {
  return useContext(I18nContext).i18n.t;
}
