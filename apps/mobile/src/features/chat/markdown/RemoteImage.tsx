import ImageIcon from "lucide-react-native/icons/image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image } from "react-native";
import { Button } from "../../../components";
import { useAction } from "../../../hooks";
import { useTheme } from "../../../styles/theme";
import type { ImageReference } from "./spans";

const HOST_PATTERN = /^https?:\/\/(?:[^/\\?#]*@)?([^/\\?#]*)/i;
const MIN_ASPECT_RATIO = 0.5;

/** Loads only after a tap, because the request tells the image's host the user's address. */
export function RemoteImage({ url, description }: ImageReference): ReactElement {
  const { t } = useTranslation("chat");
  const { tw } = useTheme();
  const [result, setResult] = useState<{ aspectRatio: number } | "failed">();
  const loadImage = useAction(
    async () => {
      const aspectRatio = await new Promise<number>((resolve, reject) =>
        Image.getSize(url, (width, height) => resolve(width / height || 1), reject)
      );
      setResult({ aspectRatio: Math.max(aspectRatio, MIN_ASPECT_RATIO) });
    },
    () => setResult("failed")
  );

  if (typeof result === "object") {
    return (
      <Image
        alt={description || t("message.image")}
        source={{ uri: url }}
        resizeMode="contain"
        style={[tw`w-64 max-w-full rounded-tile`, result]}
      />
    );
  }
  const host = HOST_PATTERN.exec(url)?.[1] ?? url;
  return (
    <Button
      size="compact"
      variant="raised"
      icon={ImageIcon}
      isLoading={loadImage.isPending}
      label={result === "failed" ? t("message.imageFailed") : t("message.loadImage", { host })}
      onPress={loadImage.run}
      style={tw`max-w-full self-start`}
    />
  );
}
