import type { TemplateField } from '@hiring/shared/letters';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EDITOR_DOM, useEditorColors } from '@/components/editor/editor-colors';
import { LetterEditorDom } from '@/components/shell/on-demand';
import { useIsCovered } from '@/components/ui';

interface LetterEditorProps {
  value: string;
  onChange: (html: string) => void;
  fields: TemplateField[];
}

/** Fills its parent. It reads `value` and `fields` once; give it a new `key` to load others. */
export function LetterEditor({ value, onChange, fields }: LetterEditorProps): ReactElement {
  const colors = useEditorColors();
  const covered = useIsCovered();
  return (
    <View style={{ flex: 1 }}>
      <LetterEditorDom
        label="Letter text"
        placeholder="Write the letter"
        html={value}
        revision={0}
        onChange={onChange}
        fields={fields}
        colors={colors}
        covered={covered}
        dom={EDITOR_DOM}
      />
    </View>
  );
}
