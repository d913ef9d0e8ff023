import type { Language } from '@free-goods/domain/accounts';
import type { ReactNode } from 'react';
import { useCommonText, useLanguage } from '../../i18n';
import { Segmented } from '../../ui';

const options: { value: Language; label: string }[] = [
  { value: 'it', label: 'Italiano' },
  { value: 'en', label: 'English' },
  { value: 'de', label: 'Deutsch' },
];

export function LanguagePicker(props: { disabled?: boolean; onChange(language: Language): void }): ReactNode {
  const t = useCommonText();
  return <Segmented label={t('language')} options={options} value={useLanguage()} {...props} />;
}
