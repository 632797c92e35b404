import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { SignInScreen } from "../features/auth";
import { PrivacyScreen } from "../features/settings";

const Stack = createNativeStackNavigator<{ SignIn: undefined; Privacy: undefined }>();

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: "slide_from_right" }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
