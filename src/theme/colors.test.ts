import { hex as getContrastRatio } from 'wcag-contrast';
import { darkColors, lightColors, tones, type ColorRole } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_ROLES = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'accent',
  'onAccentTint',
  'success',
  'danger',
] as const;
const BACKGROUND_ROLES = ['background', 'surface', 'surfaceInset'] as const;

const ROLE_PAIRS: { foreground: ColorRole; background: ColorRole }[] = [
  ...Object.values(tones),
  ...TEXT_ROLES.flatMap(foreground =>
    BACKGROUND_ROLES.map(background => ({ foreground, background })),
  ),
  // Toasts and the selected filter chip.
  { foreground: 'background', background: 'textPrimary' },
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_themeName, colors) => {
  it.each(ROLE_PAIRS)('has readable $foreground on $background', ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  describe.each(['textPrimary', 'textSecondary'] as const)('%s', role => {
    it.each(Object.entries(colors.occasionTint))(
      'is readable on the %s tint',
      (_occasion, tint) => {
        expect(getContrastRatio(colors[role], tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );
  });
});
