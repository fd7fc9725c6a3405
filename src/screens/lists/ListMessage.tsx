import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { spacing } from '../../theme';

const COLLAPSED_LINE_COUNT = 4;
const MAX_SHORT_LENGTH = 280;
const MAX_SHORT_LINE_COUNT = 6;

/** The hosts' message. A long one starts collapsed, so that the wishes stay in view. */
export function ListMessage({ message }: { message: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    message.length > MAX_SHORT_LENGTH || message.split('\n').length > MAX_SHORT_LINE_COUNT;
  return (
    <View>
      <AppText
        selectable
        color="textSecondary"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {message}
      </AppText>
      {isLong && (
        <Button
          variant="link"
          isSmall
          label={t(isExpanded ? 'list.showLess' : 'list.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.sm },
});
