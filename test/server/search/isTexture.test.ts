import { isTexture } from '../../../server/src/modules/search/extraction/isTexture';

test.each(['0 0 0 0 0 0 0 0', '0O0o00O', 'IIl1|III', '########'])(
  '"%s" is a texture',
  text => {
    expect(isTexture({ text, confidence: 0.97 })).toBe(true);
  },
);

test.each(['111', 'III', '1000000', 'SERIAL 00000000'])(
  '"%s" is text',
  text => {
    expect(isTexture({ text, confidence: 0.97 })).toBe(false);
  },
);

test('a line with low confidence is a texture', () => {
  expect(isTexture({ text: 'wm ar', confidence: 0.5 })).toBe(true);
});
