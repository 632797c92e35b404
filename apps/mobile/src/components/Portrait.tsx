import User from "lucide-react-native/icons/user";
import { useCallback, useEffect, useState, type ReactElement } from "react";
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useLibrary } from "../session";
import { getPortraitGradient } from "../styles/palette";
import { useTheme } from "../styles/theme";
import { Gradient } from "./Gradient";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface PortraitSource {
  name: string;
  avatarId?: string | null;
}

interface PortraitProps extends PortraitSource {
  /** Sets the portrait's size and corner radius. */
  style: StyleProp<ViewStyle>;
  monogramSize: number;
  resolution?: "thumbnail" | "original";
}

/** Undefined while the image loads; null when there is none. */
function useImageUri(
  imageId: string | null | undefined,
  resolution: "thumbnail" | "original"
): string | null | undefined {
  const { images } = useLibrary();
  const [resolved, setResolved] = useState<{ imageId: string; uri: string | null }>();

  useEffect(() => {
    if (!imageId) return;
    let isCurrent = true;
    const resolveUri = (): void => {
      const request =
        resolution === "original" ? images.files.getUri(imageId) : images.getThumbnailUri(imageId);
      void request
        .catch(() => undefined)
        .then(uri => isCurrent && setResolved({ imageId, uri: uri ?? null }));
    };
    resolveUri();
    const unsubscribe = images.subscribeToAdditions(addedId => addedId === imageId && resolveUri());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [images, imageId, resolution]);

  if (!imageId) return null;
  return resolved?.imageId === imageId ? resolved.uri : images.getCachedThumbnailUri(imageId);
}

function getMonogram(name: string): string {
  return /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase() ?? "";
}

/** The avatar image, or a gradient and monogram derived from `name`. */
export function Portrait(props: PortraitProps): ReactElement {
  const { name, avatarId, style, monogramSize, resolution = "thumbnail" } = props;
  const { tw } = useTheme();
  const imageUri = useImageUri(avatarId, resolution);
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const uri = imageUri && imageUri === undecodableUri ? null : imageUri;
  const monogram = getMonogram(name);
  // A stable function, because the browser's Image reloads when a handler changes.
  const handleError = useCallback(() => setUndecodableUri(imageUri ?? undefined), [imageUri]);
  const monogramStyle = { fontSize: monogramSize, lineHeight: monogramSize * 1.25, opacity: 0.92 };
  return (
    <View
      aria-hidden
      style={[tw`overflow-hidden items-center justify-center bg-surfaceRaised`, style]}
    >
      {uri === null && (
        <>
          <Gradient
            direction="diagonal"
            stops={getPortraitGradient(name).map(color => ({ color }))}
          />
          {monogram ? (
            <Text variant="title" color="onImage" allowFontScaling={false} style={monogramStyle}>
              {monogram}
            </Text>
          ) : (
            <View>
              <Icon icon={User} size={monogramSize} color="onImage" />
            </View>
          )}
        </>
      )}
      {typeof uri === "string" && (
        <Image
          source={{ uri }}
          resizeMode="cover"
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function Avatar({ size, ...source }: PortraitSource & { size: number }): ReactElement {
  const style = { width: size, height: size, borderRadius: size / 2 };
  return <Portrait {...source} style={style} monogramSize={size * 0.42} />;
}
