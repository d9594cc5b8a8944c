/** Row-major pixels, four bytes each, with no padding between rows. */
export interface RgbaImage {
  data: Uint8Array;
  width: number;
  height: number;
}
