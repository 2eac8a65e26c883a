import type { Locale } from '@family-care/domain';
import type { ReactElement } from 'react';
import { ChoiceChips, Panel } from '../../components';
import { useStrings } from '../../i18n';
import { phoneLocale } from '../../platform/phone-settings';
import { languagePreference, useClient, usePreference } from '../../store';
import { profileStrings } from './strings';

export function LanguagePanel(): ReactElement {
  const t = useStrings(profileStrings);
  const { updateMe } = useClient();
  const [language, setLanguage] = usePreference(languagePreference);

  function choose(chosen: Locale | null): void {
    setLanguage(chosen);
    // The server's copy only words emails, so the choice holds offline too.
    updateMe({ locale: chosen ?? phoneLocale() }).catch(() => {});
  }

  return (
    <Panel title={t('language')}>
      <ChoiceChips<Locale | null>
        label={t('language')}
        value={language}
        onChange={choose}
        options={[
          { value: null, label: t('followPhone') },
          { value: 'en', label: 'English' },
          { value: 'es', label: 'Español' },
        ]}
      />
    </Panel>
  );
}
