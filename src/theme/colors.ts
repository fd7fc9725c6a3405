export const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceInset: '#F1F5F9',
  border: '#E2E8F0',
  textPrimary: '#0F172A',
  textSecondary: '#475569',
  textTertiary: '#5F6E84',
  accent: '#D91A45',
  onAccent: '#FFFFFF',
  accentTint: '#FFF1F3',
  onAccentTint: '#BE123C',
  success: '#047857',
  successTint: '#DCFCE9',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  imageBackground: '#F1F5F9',
  placeholder: '#E8EDF4',
  switchTrack: '#94A3B8',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(15, 23, 42, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.22)',
  occasionTint: {
    birthday: '#FFE4E6',
    child_birthday: '#FEF3C7',
    wedding: '#FCE7F3',
    engagement: '#EDE9FE',
    baby_shower: '#E0F2FE',
    christmas: '#D1FAE5',
    housewarming: '#FFEDD5',
    school_start: '#FEF9C3',
    confirmation: '#E0F2FE',
    communion: '#E0E7FF',
    youth_ceremony: '#CCFBF1',
    anniversary: '#FAE8FF',
    myself: '#FFE4E6',
  },
};

export type Colors = typeof lightColors;

export type ColorRole = Exclude<keyof Colors, 'occasionTint'>;

export const darkColors: Colors = {
  background: '#0C111D',
  surface: '#171E2E',
  surfaceInset: '#222B3F',
  border: '#2C364C',
  textPrimary: '#F1F5F9',
  textSecondary: '#C3CDDC',
  textTertiary: '#97A4B9',
  accent: '#FB7185',
  onAccent: '#25060D',
  accentTint: '#351722',
  onAccentTint: '#FDA4AF',
  success: '#6EE7B7',
  successTint: '#0F2E26',
  warning: '#FCD34D',
  warningTint: '#33270D',
  danger: '#FCA5A5',
  dangerTint: '#381719',
  imageBackground: '#E8EDF4',
  placeholder: '#222B3F',
  switchTrack: '#5F6E84',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  occasionTint: {
    birthday: '#47222F',
    child_birthday: '#43371B',
    wedding: '#43233C',
    engagement: '#302A55',
    baby_shower: '#1B364D',
    christmas: '#14352F',
    housewarming: '#452E1E',
    school_start: '#3D391B',
    confirmation: '#1B364D',
    communion: '#272E57',
    youth_ceremony: '#153B3D',
    anniversary: '#3C254A',
    myself: '#47222F',
  },
};

/** Scanners need dark modules on white in both themes. */
export const qrColors = { module: '#000000', background: '#FFFFFF' };

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral' | 'surface' | 'solid';

/** Pairs of roles whose contrast is at least 4.5:1. */
export const tones: Record<Tone, { background: ColorRole; foreground: ColorRole }> = {
  accent: { background: 'accentTint', foreground: 'onAccentTint' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  neutral: { background: 'surfaceInset', foreground: 'textSecondary' },
  surface: { background: 'surface', foreground: 'textPrimary' },
  solid: { background: 'accent', foreground: 'onAccent' },
};
