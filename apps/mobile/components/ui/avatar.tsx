import type { ReactElement } from 'react';
import { BRAND, radius } from '@/lib/theme';
import { Wash } from './shapes';
import { Txt } from './txt';

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactElement {
  const letters = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  return (
    <Wash
      aria-hidden
      colors={BRAND.avatar}
      style={{
        width: size,
        height: size,
        borderRadius: radius.field,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Txt kind="strong" color="onBrand" allowFontScaling={false} style={{ fontSize: size * 0.34 }}>
        {(letters.length > 2 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase()}
      </Txt>
    </Wash>
  );
}
