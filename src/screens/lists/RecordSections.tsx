import {type ReactElement, useState} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {SectionHeading} from '../../components/layout/Section';
import {useChannelLauncher} from '../../components/media/useChannelLauncher';
import type {ListItem} from '../../services/lists/listItems';
import {spacing} from '../../themes/theme';
import {RecordRow} from './RecordRow';
import {SwipeToRemove} from './SwipeToRemove';

export interface RecordSection {
  key: string;
  title?: string;
  data: ListItem[];
}

interface Props {
  sections: RecordSection[];
  onRemove: (contentKey: string) => void;
}

/** Not a FlashList: a recycled row would pass its swipe state to another item. */
export function RecordSections({sections, onRemove}: Props): ReactElement {
  const {launchChannel, variantSheet} = useChannelLauncher();
  const [openKey, setOpenKey] = useState<string | null>(null);

  function renderItem({item: {content}}: {item: ListItem}): ReactElement {
    const {contentKey} = content;
    const isOpen = openKey === contentKey;
    function removeItem(): void {
      setOpenKey(null);
      onRemove(contentKey);
    }
    return (
      <SwipeToRemove
        isOpen={isOpen}
        onOpen={() => setOpenKey(contentKey)}
        onClose={() => setOpenKey(key => (key === contentKey ? null : key))}
        onRemove={removeItem}>
        <RecordRow
          content={content}
          isSwipedOpen={isOpen}
          onLaunchChannel={launchChannel}
          onRemove={removeItem}
        />
      </SwipeToRemove>
    );
  }

  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={item => item.content.contentKey}
        renderItem={renderItem}
        renderSectionHeader={({section: {title}}) =>
          title === undefined ? null : (
            <View style={styles.heading}>
              <SectionHeading title={title} />
            </View>
          )
        }
        stickySectionHeadersEnabled={false}
        onScrollBeginDrag={() => setOpenKey(null)}
        contentContainerStyle={styles.content}
      />
      {variantSheet}
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.sm},
  heading: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
