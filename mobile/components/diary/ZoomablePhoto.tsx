/** One page of the viewer: the whole photo, which a pinch or a double tap enlarges. */
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { AppText, Icon } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { usePhotoSource } from '@/hooks/diary/usePhotoSource';
import type { Photo } from '@/lib/domain/diary/records';
import { useZoomGesture, type PageSize } from './useZoomGesture';

interface ZoomablePhotoProps {
  photo: Photo;
  index: number;
  size: PageSize;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomablePhoto({ photo, index, size, isZoomed, onZoomChange }: ZoomablePhotoProps) {
  const { t } = useTranslation();
  const { uri, isUnreadable, handleLoadError } = usePhotoSource(photo.fileName, 'full');
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, zoomStyle } = useZoomGesture({ size, aspectRatio, isZoomed, onZoomChange });

  if (isUnreadable) {
    return (
      <View style={[styles.failure, size]}>
        <Icon icon={ImageOff} size="bar" color="faded" />
        <AppText color="faded" style={styles.failureText}>
          {t('diary.viewer.unreadable')}
        </AppText>
      </View>
    );
  }
  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={[styles.page, size]}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={photo.caption ?? t('diary.photos.numbered', { number: index + 1 })}
            source={uri}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={handleLoadError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  failure: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.md,
    padding: Spacing.section,
  },
  failureText: { textAlign: 'center' },
});
