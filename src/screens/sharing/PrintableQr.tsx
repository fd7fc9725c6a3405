import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import type { ListDetail } from '../../api/types';
import { Art } from '../../components/Art';
import { fonts, lightColors } from '../../theme';
import { stripScheme } from '../../utils/links';
import { QrCode } from './QrCode';

export type PrintLayout = 'card' | 'plain';

/** Both layouts are 15 cm wide at 300 dpi. */
export const PRINT_SIZES = {
  card: { pixelWidth: 1800, pixelHeight: 2520 },
  plain: { pixelWidth: 1800, pixelHeight: 1800 },
};

const MAX_LARGE_NAME_LENGTH = 36;

interface PrintableQrProps {
  layout: PrintLayout;
  list: ListDetail;
  url: string;
  width: number;
}

/** A QR code for paper: light in both themes, and sized only by `width`. */
export function PrintableQr({ layout, list, url, width }: PrintableQrProps) {
  const { t } = useTranslation();
  if (layout === 'plain') {
    return <QrCode url={url} size={width} />;
  }

  const unit = width / 100;
  const height = (width * PRINT_SIZES.card.pixelHeight) / PRINT_SIZES.card.pixelWidth;
  const nameSize = (list.name.length > MAX_LARGE_NAME_LENGTH ? 4.4 : 7) * unit;
  const backgroundColor = lightColors.occasionTint[list.occasion];
  return (
    <View
      style={[styles.card, { width, height, gap: 3 * unit, padding: 6 * unit, backgroundColor }]}
    >
      <Art name={list.occasion} size={26 * unit} />
      <Text
        allowFontScaling={false}
        numberOfLines={3}
        style={[styles.name, { fontSize: nameSize }]}
      >
        {list.name}
      </Text>
      <QrCode url={url} size={62 * unit} borderRadius={3 * unit} />
      <Text allowFontScaling={false} style={[styles.prompt, { fontSize: 3.8 * unit }]}>
        {t('share.scanPrompt')}
      </Text>
      <Text allowFontScaling={false} style={[styles.address, { fontSize: 3 * unit }]}>
        {stripScheme(url)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  name: {
    maxWidth: '100%',
    color: lightColors.textPrimary,
    fontFamily: fonts.extraBold,
    textAlign: 'center',
  },
  prompt: { color: lightColors.textPrimary, fontFamily: fonts.bold, textAlign: 'center' },
  address: { color: lightColors.textSecondary, fontFamily: fonts.monospace, textAlign: 'center' },
});
