import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Dark enough that the image is never taken for video, and that white text over it keeps its contrast. */
const DIMMED_OPACITY = 0.3;

/**
 * The last image of a camera, dimmed and never cached. The token in `url` changes with refetches of the camera list,
 * so a newer URL is used only after a failure. Give each image its own `key`.
 */
export function CameraStill({ url }: { url: string }): ReactElement {
  const [shownUrl, setShownUrl] = useState(url);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed && url !== shownUrl) {
    setShownUrl(url);
    setHasFailed(false);
  }

  return (
    <Image
      testID="camera-still"
      source={{ uri: shownUrl }}
      accessibilityLabel=""
      cachePolicy="none"
      contentFit="contain"
      onError={() => setHasFailed(true)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, opacity: DIMMED_OPACITY },
});
