import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/base/Text';
import {Button} from '../../../components/controls/Button';

const MAX_EXPANDED_LENGTH = 360;
const COLLAPSED_LINE_COUNT = 4;

export function Plot({text}: {text: string | null}): ReactElement | null {
  const {t} = useTranslation('titles');
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) {
    return null;
  }
  const isCollapsed = !isExpanded && text.length > MAX_EXPANDED_LENGTH;
  return (
    <View>
      <Text
        color="secondary"
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isCollapsed && (
        <Button
          variant="text"
          label={t('detail.readMore')}
          onPress={() => setIsExpanded(true)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start', paddingHorizontal: 0},
});
