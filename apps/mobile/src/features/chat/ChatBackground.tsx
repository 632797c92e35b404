import { memo } from "react";
import { View } from "react-native";
import { Gradient } from "../../components";
import { getPortraitGradient } from "../../styles/palette";
import { useTheme } from "../../styles/theme";

/** A faint glow in the character's color, centered near the top right corner. */
export const ChatBackground = memo(function ChatBackground({ name }: { name: string }) {
  const { tw, scheme } = useTheme();
  const [, color] = getPortraitGradient(name);
  const stops = [
    { color, opacity: scheme === "dark" ? 0.24 : 0.18 },
    { color, opacity: 0 }
  ];
  return (
    <View style={tw`absolute inset-0 overflow-hidden`}>
      {/* Android rasterizes an SVG on the UI thread at its layout size, so it is laid out small. */}
      <View
        style={[tw`absolute left-[68%] top-[5%] h-[20%] w-[34%]`, { transform: [{ scale: 5 }] }]}
      >
        <Gradient direction="radial" stops={stops} />
      </View>
    </View>
  );
});
