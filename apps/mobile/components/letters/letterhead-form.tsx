import { formatMoney, dayIn } from '@hiring/shared/format';
import {
  letterDay,
  letterheadApi,
  letterheadSettingsSchema,
  PAPER_LABELS,
  type Letterhead,
} from '@hiring/shared/letters';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  ChipField,
  Column,
  FormPage,
  LocaleField,
  optionsOf,
  Row,
  TextField,
  Txt,
} from '@/components/ui';
import { pickFile } from '@/lib/documents/pick-document';
import { useSchemaForm } from '@/lib/form';
import { useMe } from '@/lib/me';
import { useAction } from '@/lib/queries';
import { radius, space, useColors } from '@/lib/theme';
import { ColourField } from './colour-field';

// Paper is white in both schemes.
const styles = StyleSheet.create({
  paper: { backgroundColor: '#ffffff', borderRadius: radius.sm, padding: space.md, borderWidth: 1 },
  logo: { width: 56, height: 36 },
  name: { color: '#1a2744' },
  address: { color: '#5b6b82', fontSize: 11, lineHeight: 15, textAlign: 'right', maxWidth: '45%' },
});

function Specimen({ companyName, logo, address, color }: Letterhead): ReactElement {
  return (
    <Column style={[styles.paper, { borderColor: useColors().line }]}>
      <Row>
        {logo && <Image source={{ uri: logo }} alt="Logo" resizeMode="contain" style={styles.logo} />}
        <Txt kind="strong" grow style={styles.name}>
          {companyName}
        </Txt>
        <Txt style={styles.address}>{address}</Txt>
      </Row>
      <View style={{ height: 2, backgroundColor: color }} />
    </Column>
  );
}

function LogoButtons({ hasLogo }: { hasLogo: boolean }): ReactElement {
  const set = useAction(letterheadApi.setLogo, { done: 'Logo saved' });
  const remove = useAction(letterheadApi.removeLogo, { done: 'Logo removed' });

  async function pick(): Promise<void> {
    const picked = await pickFile(['image/png', 'image/jpeg']);
    if (picked) await set.press({ file: picked.file });
  }

  return (
    <Column gap="xs">
      <Row wrap>
        <Button
          label={hasLogo ? 'Change the logo' : 'Add a logo'}
          icon="image-outline"
          look="plain"
          small
          writes
          busy={set.busy}
          onPress={pick}
        />
        {hasLogo && (
          <Button
            label="Remove"
            look="danger"
            small
            writes
            busy={remove.busy}
            onPress={() => remove.press({})}
          />
        )}
      </Row>
      <Txt kind="quiet">A PNG or JPEG of up to 500 KB.</Txt>
    </Column>
  );
}

export function LetterheadForm({ letterhead }: { letterhead: Letterhead }): ReactElement {
  const { company } = useMe();
  const form = useSchemaForm(letterheadSettingsSchema, letterhead);
  const update = useAction(letterheadApi.update, { done: 'Letterhead saved' });
  const { address, locale } = form.values;
  const color = form.bind('color');
  const shownColor = letterheadSettingsSchema.shape.color.safeParse(color.value).data ?? letterhead.color;
  const example = `${letterDay(dayIn(new Date(), company.timeZone), locale)} · ${formatMoney(66_000, company.currency, locale)}`;

  return (
    <FormPage title="Letterhead" form={form} onSave={(body) => update.run({ body })}>
      <Specimen {...letterhead} address={address} color={shownColor} />
      <Card>
        <LogoButtons hasLogo={letterhead.logo !== null} />
        <TextField label="Address" multiline {...form.bind('address')} />
        <ColourField {...color} />
      </Card>
      <Card title="Signatory">
        <TextField label="Name" kind="name" {...form.bind('signatoryName')} />
        <TextField label="Job title" {...form.bind('signatoryTitle')} />
      </Card>
      <Card title="Format">
        <ChipField label="Paper" options={optionsOf(PAPER_LABELS)} {...form.bind('paper')} />
        <LocaleField label="Dates and amounts" hint={example} {...form.bind('locale')} />
      </Card>
    </FormPage>
  );
}
