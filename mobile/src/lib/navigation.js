import { StackActions, createNavigationContainerRef } from "@react-navigation/native";

export const navigationRef = createNavigationContainerRef();

export function openScreen(name, params) {
  if (navigationRef.isReady()) navigationRef.navigate(name, params);
}

/** Closes every sheet and page, and shows a tab. */
export function showTab(screen) {
  if (navigationRef.isReady()) navigationRef.dispatch(StackActions.popTo("Tabs", { screen }));
}
