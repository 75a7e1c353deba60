// The phone's system language and text size.

import { LOCALE_NAMES, LOCALES } from '@quadrello/shared';
import { Languages } from 'lucide-react';
import type { ReactElement } from 'react';
import Section from '../controls/Section';
import SelectField from '../controls/SelectField';
import type { PanelSectionProps } from './sectionProps';

const LANGUAGE_OPTIONS: Record<string, string> = {
  'en-GB': 'English (UK)',
  ...Object.fromEntries(
    LOCALES.map(locale => {
      const { region } = new Intl.Locale(locale).maximize();
      return [`${locale}-${region}`, `${LOCALE_NAMES[locale]} (${region})`];
    })
  ),
};

const TEXT_SIZE_OPTIONS = Object.fromEntries(
  [100, 130, 160, 200].map(percent => [percent, `${percent}%`])
);

export default function DisplaySection({
  phone,
}: PanelSectionProps): ReactElement {
  return (
    <Section title="Display" icon={Languages}>
      <SelectField
        label="Language"
        value={phone.settings.languageTag}
        options={LANGUAGE_OPTIONS}
        onChange={languageTag =>
          phone.restartApp({ settings: { languageTag } })
        }
      />
      <SelectField
        label="Text size"
        value={String(Math.round(phone.settings.textScale * 100))}
        options={TEXT_SIZE_OPTIONS}
        onChange={percent =>
          phone.restartApp({ settings: { textScale: Number(percent) / 100 } })
        }
      />
      <p className="hint">Changing language or text size restarts the app.</p>
    </Section>
  );
}
