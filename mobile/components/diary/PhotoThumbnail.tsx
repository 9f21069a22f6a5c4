/** A photo cropped to fill a rounded tile. It is decorative: the control around it has the name. */
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui';
import { Radii, Sizes } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { usePhotoSource, type PhotoResolution } from '@/hooks/diary/usePhotoSource';
import type { Photo } from '@/lib/domain/diary/records';

interface PhotoThumbnailProps {
  photo: Pick<Photo, 'fileName'>;
  /** `full` is for a tile wider than half the screen. */
  resolution?: PhotoResolution;
  /** Replaces the default size, a 76 px square. */
  style?: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({
  photo: { fileName },
  resolution = 'thumbnail',
  style = styles.square,
}: PhotoThumbnailProps) {
  const { colors } = useTheme();
  const { uri, isUnreadable, handleLoadError } = usePhotoSource(fileName, resolution);

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.wash }, style]}>
      {isUnreadable ? (
        <Icon icon={ImageOff} color="faded" />
      ) : (
        <Image
          source={uri}
          recyclingKey={fileName}
          cachePolicy="none"
          onError={handleLoadError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: Radii.photo,
  },
  square: { width: Sizes.photo, height: Sizes.photo },
});
