export interface Palette {
  wall: string;
  floor: string;
  fabric: string;
  accent: string;
  paint: string;
  tile: string;
  brick: string;
  door: string;
}

export const palettes: [Palette, ...Palette[]] = [
  {
    wall: '#DDE3E4',
    floor: '#B98C60',
    fabric: '#5F7CA0',
    accent: '#E3B45F',
    paint: '#7D9C8E',
    tile: '#CDE0E1',
    brick: '#B5624A',
    door: '#33574B',
  },
  {
    wall: '#EBDFCF',
    floor: '#9C7050',
    fabric: '#6E8B74',
    accent: '#D98A66',
    paint: '#51688A',
    tile: '#E8E2D6',
    brick: '#9A5746',
    door: '#2D4566',
  },
  {
    wall: '#D9E2D6',
    floor: '#CBA77A',
    fabric: '#B9705A',
    accent: '#F0DFC0',
    paint: '#C9B697',
    tile: '#BBD3C6',
    brick: '#C2946A',
    door: '#8C2F2F',
  },
  {
    wall: '#E6E2E6',
    floor: '#8D7865',
    fabric: '#6A6F7C',
    accent: '#7FB2B0',
    paint: '#A56B55',
    tile: '#C4D2E4',
    brick: '#86807E',
    door: '#D3A238',
  },
];

export interface SceneContext {
  palette: Palette;
  /** From 0 to 1: the extent of the scene's defect or of its completed work. */
  extent: number;
  lines?: readonly string[];
}
