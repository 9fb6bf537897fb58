import { StackActions } from "@react-navigation/native";

/** Pops every route above `routeKey`. `popTo` cannot, because two missions share a route name. */
export function popToRoute(navigation, routeKey) {
	navigation.dispatch(({ index, routes }) =>
		StackActions.pop(index - routes.findIndex(({ key }) => key === routeKey)),
	);
}
