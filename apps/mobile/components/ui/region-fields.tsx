import { serverApi } from '@hiring/shared/accounts';
import { CURRENCIES } from '@hiring/shared/format';
import type { ReactElement } from 'react';
import { useRead } from '@/lib/queries';
import { ChoiceField, type ChoiceProps } from './choice-field';
import type { Option } from './option-sheet';

type RegionFieldProps<Value> = Omit<ChoiceProps<Value>, 'options'> & {
  /** The label of choosing none, which gives null. */
  none?: string;
};
type Code = string | null | undefined;

/** The chosen value comes first, and is offered even if the list lacks it. */
function CodeField<Value extends Code>({
  codes,
  describe,
  none,
  ...field
}: RegionFieldProps<Value> & {
  codes: string[];
  describe: (code: string) => Omit<Option<string>, 'value'>;
}): ReactElement {
  const options = [...new Set([field.value ?? [], codes].flat() as string[])].map((value) => ({
    value,
    ...describe(value),
  }));
  return (
    <ChoiceField
      {...field}
      options={(none ? [{ value: null, label: none }, ...options] : options) as Option<Value>[]}
    />
  );
}

export function TimeZoneField<Value extends Code>(field: RegionFieldProps<Value>): ReactElement {
  // From the server, since Hermes cannot list them.
  const { data } = useRead(serverApi.timeZones);
  return (
    <CodeField
      {...field}
      codes={data?.items ?? []}
      describe={(zone) => ({ label: zone.replaceAll('_', ' ') })}
    />
  );
}

/** Hermes has no names, so a phone shows the codes alone. */
const CURRENCY_NAMES =
  'DisplayNames' in Intl ? new Intl.DisplayNames('en', { type: 'currency', fallback: 'none' }) : undefined;

export function CurrencyField<Value extends Code>(field: RegionFieldProps<Value>): ReactElement {
  return (
    <CodeField
      {...field}
      codes={['EUR', 'USD', 'GBP', ...CURRENCIES]}
      describe={(label) => ({ label, detail: CURRENCY_NAMES?.of(label) })}
    />
  );
}

const LOCALES: Record<string, string> = {
  'en-GB': 'English (UK)',
  'en-US': 'English (US)',
  'en-AU': 'English (Australia)',
  'en-CA': 'English (Canada)',
  'en-IN': 'English (India)',
  'zh-CN': 'Chinese',
  'nl-NL': 'Dutch',
  'fr-FR': 'French',
  'de-DE': 'German',
  'de-CH': 'German (Switzerland)',
  'it-IT': 'Italian',
  'ja-JP': 'Japanese',
  'pl-PL': 'Polish',
  'pt-BR': 'Portuguese (Brazil)',
  'pt-PT': 'Portuguese (Portugal)',
  'es-MX': 'Spanish (Mexico)',
  'es-ES': 'Spanish (Spain)',
  'sv-SE': 'Swedish',
};

export function LocaleField<Value extends Code>(field: RegionFieldProps<Value>): ReactElement {
  return (
    <CodeField
      {...field}
      codes={Object.keys(LOCALES)}
      describe={(tag) => ({ label: LOCALES[tag] ?? tag, detail: (85_000.5).toLocaleString(tag) })}
    />
  );
}
