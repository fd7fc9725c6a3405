import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { qrColors } from '../../theme';
import { createQrPath } from './qrPath';

interface QrCodeProps {
  url: string;
  size: number;
  borderRadius?: number;
}

export function QrCode({ url, size, borderRadius }: QrCodeProps) {
  const { t } = useTranslation();
  const { path, moduleCount } = useMemo(() => createQrPath(url), [url]);
  return (
    <View
      accessible
      role="img"
      aria-label={t('share.qrCode')}
      style={{ borderRadius, backgroundColor: qrColors.background }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={qrColors.module} />
      </Svg>
    </View>
  );
}
