import FastImage, { type FastImageProps } from '@d11/react-native-fast-image';
import type { ReactElement } from 'react';
import type { CachedImageProps } from '../device.service';

export default function CachedImage({
  uri,
  style,
  onError,
}: CachedImageProps): ReactElement {
  return (
    <FastImage
      source={{ uri, cache: 'immutable' }}
      resizeMode="contain"
      // FastImage declares a narrower ImageStyle than React Native, and passes it to a View.
      style={style as FastImageProps['style']}
      onError={onError}
    />
  );
}
