import "@expo/metro-runtime";
import { App } from "@layby/frontend/App.js";
import { createServices } from "@layby/frontend/services/createServices.js";
import { registerRootComponent } from "expo";
import { createBrowserAdapters } from "./adapters/createBrowserAdapters.js";
import { PreviewPage } from "./preview/PreviewPage.js";

const MIN_FRAMED_WINDOW_WIDTH = 700;

function startApp() {
	const parameters = new URLSearchParams(window.location.search);
	const { adapters, device } = createBrowserAdapters({
		apiUrl: parameters.get("api") ?? process.env.EXPO_PUBLIC_API_URL,
		initialUrl: parameters.get("link"),
	});
	const services = createServices(adapters);

	// The benchmark fills the phone with queued work through the services.
	window.laybyServices = services;
	window.laybyDevice = device;
	window.parent.laybyDevice = device;
	window.parent.dispatchEvent(new Event("laybydevice"));

	registerRootComponent(() => <App services={services} />);
}

// A wide window shows the app in an iframe, which loads this file again at a phone's dimensions.
if (window.parent === window && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
	registerRootComponent(PreviewPage);
} else {
	startApp();
}
