/** A day's photos side by side, one to a page. */
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { FlatList, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import type { Photo } from '@/lib/domain/diary/records';
import type { PageSize } from './useZoomGesture';
import { ZoomablePhoto } from './ZoomablePhoto';

export interface PhotoPagerHandle {
  scrollToPhoto: (index: number) => void;
}

interface PhotoPagerProps {
  photos: Photo[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  ref: Ref<PhotoPagerHandle>;
}

export function PhotoPager({ photos, initialIndex, onIndexChange, ref }: PhotoPagerProps) {
  const listRef = useRef<FlatList<Photo>>(null);
  const [initialScrollIndex] = useState(initialIndex);
  const [size, setSize] = useState<PageSize>({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);

  useImperativeHandle(ref, () => ({
    scrollToPhoto(index) {
      setIsZoomed(false);
      listRef.current?.scrollToIndex({ index, animated: false });
      onIndexChange(index);
    },
  }));

  function handleScroll({ contentOffset }: NativeScrollEvent): void {
    onIndexChange(Math.max(0, Math.round(contentOffset.x / size.width)));
  }

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={styles.pager}
    >
      {size.width > 0 && (
        <FlatList
          ref={listRef}
          data={photos}
          horizontal
          pagingEnabled
          tabIndex={0}
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialScrollIndex}
          // Only the photo on screen and its neighbours are decoded.
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: size.width, offset: size.width * index })}
          onScroll={(event) => handleScroll(event.nativeEvent)}
          renderItem={({ item, index }) => (
            <ZoomablePhoto
              photo={item}
              index={index}
              size={size}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
