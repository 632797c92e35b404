import { createThumbnailLoader, type ImportSource } from "@inkfern/core/importing";
import { toBase64 } from "@exodus/bytes/base64.js";
import { useEffect, useReducer, type ReactElement } from "react";
import { Image } from "react-native";
import { Avatar } from "../../components";
import { defineAccountSingleton, useAccountScope } from "../../session";
import { useTheme } from "../../styles/theme";

export const AVATAR_SIZE = 44;
const SCRATCH_NAMESPACE = "preview";

const getThumbnailLoader = defineAccountSingleton(({ services }) =>
  createThumbnailLoader(services.openFileStore(SCRATCH_NAMESPACE), services.imageResizer)
);

/** A few kilobytes each, released together with the import's sources. */
const thumbnailUris = new WeakMap<ImportSource, string>();

/** The picture of a card file, loaded while its row shows. Without `source`, a monogram. */
export function CardAvatar(props: { name: string; source?: ImportSource }): ReactElement {
  const { name, source } = props;
  const { tw } = useTheme();
  const loadThumbnail = getThumbnailLoader(useAccountScope());
  const [, forceRender] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!source || thumbnailUris.has(source)) return;
    const controller = new AbortController();
    void loadThumbnail(source, controller.signal).then(bytes => {
      if (bytes) thumbnailUris.set(source, `data:image/jpeg;base64,${toBase64(bytes)}`);
      if (!controller.signal.aborted) forceRender();
    });
    return () => controller.abort();
  }, [loadThumbnail, source]);

  const uri = source && thumbnailUris.get(source);
  if (!uri) return <Avatar name={name} size={AVATAR_SIZE} />;
  const size = { width: AVATAR_SIZE, height: AVATAR_SIZE };
  return <Image aria-hidden source={{ uri }} style={[tw`rounded-full bg-surfaceRaised`, size]} />;
}
