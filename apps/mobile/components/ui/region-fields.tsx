import { serverApi } from '@hiring/shared/accounts';
import { CURRENCIES } from '@hiring/shared/format';
import type { ReactElement } from 'react';
import { useRead } from '@/lib/queries';
import { ChoiceField, type ChoiceProps, type Option } from './choice-field';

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

export function CurrencyField<Value extends Code>(field: RegionFieldProps<Value>): ReactElement {
  return (
    <CodeField {...field} codes={['EUR', 'USD', 'GBP', ...CURRENCIES]} describe={(label) => ({ label })} />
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
