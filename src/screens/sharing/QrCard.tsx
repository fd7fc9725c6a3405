import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListDetail } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Art } from '../../components/Art';
import { radius, spacing, useColors } from '../../theme';
import { QrCode } from './QrCode';

const QR_CARD_WIDTH = 268;
const CODE_SIZE = 220;

/** The list's QR code as the share sheet shows it. */
export function QrCard({ list, url }: { list: ListDetail; url: string }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().occasionTint[list.occasion];
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <View style={styles.heading}>
        <Art name={list.occasion} size={36} />
        <AppText variant="heading" numberOfLines={2} style={styles.name}>
          {list.name}
        </AppText>
      </View>
      <QrCode url={url} size={CODE_SIZE} borderRadius={radius.card} />
      <AppText variant="badge" align="center">
        {t('share.scanPrompt')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    alignItems: 'center',
    width: QR_CARD_WIDTH,
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: spacing.sm },
  name: { flexShrink: 1 },
});
