import { useNavigation } from "expo-router";
import { CommonActions, StackActions } from "expo-router/react-navigation";
import { useEffect } from "react";

const SIGNED_IN_ROUTE = "(signed-in)";

/**
 * Leaves only Overview open. From the root stack, `router.dismissTo` would put a second set of tabs
 * above the open signed-in screens.
 */
export function OverviewRedirect(): null {
  const navigation = useNavigation();

  useEffect(() => {
    // The stack applies its new routes and guards after the effects of its screens.
    const frameId = requestAnimationFrame(() => {
      const params = { screen: "(tabs)", pop: true, params: { screen: "overview" } };
      const isMounted = navigation.getState()?.routes.some(({ name }) => name === SIGNED_IN_ROUTE);
      navigation.dispatch(
        isMounted
          ? StackActions.popTo(SIGNED_IN_ROUTE, params)
          : CommonActions.reset({ routes: [{ name: SIGNED_IN_ROUTE, params }] }),
      );
    });
    return () => cancelAnimationFrame(frameId);
  }, [navigation]);
  return null;
}
