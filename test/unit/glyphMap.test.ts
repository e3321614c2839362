import libraryGlyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { GLYPH_MAP } from '../../src/components/atoms/glyphMap';

test('every code point in GLYPH_MAP matches the icon library', () => {
  expect(libraryGlyphMap).toMatchObject(GLYPH_MAP);
});
