import { pieceDecoder } from './piece-decoder';

describe.each([false, true])('copying ASCII: %s', (copiesAscii) => {
  test.each([
    ['whole characters', [...new TextEncoder().encode('a,Liège,Łódź €🚆,b')]],
    ['broken characters', [0x61, 0xc3, 0x62, 0x63, 0xa9, 0x64, 0xe2, 0x82]],
  ])('decodes %s alike in pieces of any size', (_, values) => {
    const bytes = Uint8Array.from(values);
    for (let size = 1; size <= bytes.length; size++) {
      const decode = pieceDecoder(copiesAscii);
      let text = '';
      for (let at = 0; at < bytes.length + size; at += size) {
        text += decode(bytes.subarray(at, at + size));
      }
      expect(text).toBe(new TextDecoder().decode(bytes));
    }
  });
});
