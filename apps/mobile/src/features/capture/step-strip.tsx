import type { Step } from '@sop/domain';
import Type from 'lucide-react-native/icons/type';
import { useRef, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { PhotoThumbnail } from '../../ui/sop/photo';
import { StepNumber } from '../../ui/sop/step-number';
import { createStyles, RADII, SCREEN_MARGIN } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const THUMBNAIL_SIZE = 64;
const ITEM_WIDTH = THUMBNAIL_SIZE + 8;

/** The steps so far as numbered thumbnails, scrolled to the latest. */
export function StepStrip({ steps, onOpen }: { steps: Step[]; onOpen(stepId: string): void }): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlatList<Step>>(null);
  return (
    <FlatList
      ref={listRef}
      horizontal
      data={steps}
      showsHorizontalScrollIndicator={false}
      getItemLayout={(_, index) => ({
        index,
        length: ITEM_WIDTH,
        offset: SCREEN_MARGIN + ITEM_WIDTH * index,
      })}
      onContentSizeChange={() => listRef.current?.scrollToEnd({ animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
      renderItem={({ item, index }) => (
        <Touchable aria-label={`Edit step ${index + 1}`} onPress={() => onOpen(item.id)} style={styles.item}>
          {item.photo ? (
            <PhotoThumbnail photo={item.photo} size={THUMBNAIL_SIZE} />
          ) : (
            <View style={styles.textTile}>
              <Icon icon={Type} size={20} color="textMuted" />
            </View>
          )}
          <View style={styles.number}>
            <StepNumber value={index + 1} />
          </View>
        </Touchable>
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  strip: { flexGrow: 0, marginTop: 12 },
  stripContent: { paddingHorizontal: SCREEN_MARGIN },
  item: { width: ITEM_WIDTH },
  textTile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    padding: 10,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    borderRadius: RADII.photo,
    backgroundColor: colors.surfaceMuted,
  },
  number: { position: 'absolute', top: 2, left: 2 },
}));
