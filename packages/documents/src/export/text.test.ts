import { describe, expect, it } from 'vitest';

import { cleanText, truncateLine } from './text';

describe('cleanText', () => {
  it('keeps Polish, Cyrillic, Chinese and emoji', () => {
    expect(cleanText('Łódź Проверьте 关闭 👷‍♀️')).toBe('Łódź Проверьте 关闭 👷‍♀️');
  });

  it('keeps numbers apart when a control character separates them', () => {
    expect(cleanText('1\u00005\u001B0')).toBe('1 5 0');
  });

  it('turns every kind of line break into a line feed', () => {
    expect(cleanText('a\r\nb\rc\vd\u2028e')).toBe('a\nb\nc\nd\ne');
  });

  it('replaces lone surrogates and noncharacters', () => {
    expect(cleanText('a\uD83Db\uDD12c\uFFFF')).toBe('a\uFFFDb\uFFFDc\uFFFD');
  });
});

describe('truncateLine', () => {
  it('does not cut inside an equipment tag', () => {
    expect(truncateLine('Pump P-3150', 9)).toBe('Pump…');
  });

  it('cuts text without spaces between code points', () => {
    expect(truncateLine('🔒🔒🔒🔒', 3)).toBe('🔒🔒…');
  });
});
