import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { useDevice } from '../libs/hooks/useDevice';
import { useImageUri } from '../libs/hooks/useImageUri';
import { useSyncStatus } from '../libs/hooks/useSyncStatus';
import { RADIUS } from '../libs/layout';
import Icon from './Icon';

interface ItemImageProps {
  imageKey: string | null;
  /** The tile's size, and any other background colour. */
  style: StyleProp<ViewStyle>;
  /** The space between the image and the tile's edge. */
  inset?: number;
  placeholderSize?: number;
}

/** A product image, whole, on a neutral tile; a gift icon when it is missing or fails to load. */
export default function ItemImage({
  imageKey,
  style,
  inset = 6,
  placeholderSize = 26,
}: ItemImageProps): ReactElement {
  const colors = useColors();
  const uri = useImageUri(imageKey, 'thumbnail');
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const { CachedImage } = useDevice();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { backgroundColor: colors.surface, padding: inset },
        style,
      ]}
    >
      {uri && uri !== failedUri ? (
        <CachedImage
          uri={uri}
          style={styles.image}
          onError={() => setFailedUri(uri)}
        />
      ) : (
        <Icon name="gift-outline" size={placeholderSize} color="mutedText" />
      )}
      {failedUri && (
        <ReconnectListener onReconnect={() => setFailedUri(null)} />
      )}
    </View>
  );
}

/** Mounted only after a failure, so that loaded images do not re-render with the sync status. */
function ReconnectListener({ onReconnect }: { onReconnect(): void }): null {
  const { isOffline } = useSyncStatus();
  const wasOffline = useRef(isOffline);
  useEffect(() => {
    if (wasOffline.current && !isOffline) {
      onReconnect();
    }
    wasOffline.current = isOffline;
  }, [isOffline, onReconnect]);
  return null;
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%', borderRadius: 6 },
});
