import type {ReactElement, ReactNode, Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDependencies} from '../../hooks/appContexts';
import {useContentPadding} from '../../hooks/useContentPadding';
import {gradients, sizes, spacing} from '../../themes/theme';

interface Props {
  /** Stays fixed above the content. */
  header?: ReactNode;
  background?: 'screen' | 'highlight';
  /** Uses the whole width on tablets. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The background, the top and side safe areas, and keyboard avoidance. */
export function Screen({
  header,
  background = 'screen',
  isFullWidth = false,
  children,
}: Props): ReactElement {
  const {Gradient} = useDependencies();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <Gradient colors={gradients[background]} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[
            styles.fill,
            !isFullWidth && styles.centered,
            {paddingTop: top, paddingLeft: left, paddingRight: right},
          ]}>
          {header}
          {children}
        </View>
      </KeyboardAvoidingView>
    </Gradient>
  );
}

export function ScrollScreen({
  scrollRef,
  children,
  ...screenProps
}: Props & {scrollRef?: Ref<ScrollView>}): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <Screen {...screenProps}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, contentPadding]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  centered: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  scrollContent: {flexGrow: 1, gap: spacing.lg},
});
