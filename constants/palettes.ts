export const PALETTE_NAMES = ['lavender', 'ivory', 'sage'] as const;
export type PaletteName = (typeof PALETTE_NAMES)[number];

/** `text`, `textSecondary` and `accent` have a contrast of 4.5:1 on `surface` and on both stops. */
export interface Palette {
  backgroundGradient: readonly [string, string];
  surface: string;
  text: string;
  textSecondary: string;
  accent: string;
}

export const PALETTES: Record<PaletteName, Record<'light' | 'dark', Palette>> = {
  lavender: {
    light: {
      backgroundGradient: ['#CFC8FB', '#B7AEF4'],
      surface: '#F8F6FF',
      text: '#17104D',
      textSecondary: '#443C80',
      accent: '#8F0F38',
    },
    dark: {
      backgroundGradient: ['#07061A', '#120E33'],
      surface: '#1A1640',
      text: '#E4DFFF',
      textSecondary: '#ABA2E6',
      accent: '#FF8FA9',
    },
  },
  ivory: {
    light: {
      backgroundGradient: ['#E9DDC4', '#D9C8A5'],
      surface: '#FFFCF3',
      text: '#2E2212',
      textSecondary: '#5A4930',
      accent: '#961C14',
    },
    dark: {
      backgroundGradient: ['#0F0B06', '#1D160C'],
      surface: '#282016',
      text: '#F4E9D2',
      textSecondary: '#C4B291',
      accent: '#FF9B80',
    },
  },
  sage: {
    light: {
      backgroundGradient: ['#CBE3D3', '#AFD0BC'],
      surface: '#F6FBF7',
      text: '#0E2E20',
      textSecondary: '#305442',
      accent: '#8F1A2C',
    },
    dark: {
      backgroundGradient: ['#04100A', '#0B1F16'],
      surface: '#132A20',
      text: '#DDF3E5',
      textSecondary: '#9CC4AC',
      accent: '#FF9AA2',
    },
  },
};
