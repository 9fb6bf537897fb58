import { registerRootComponent } from "expo";
import { createNativeAdapters } from "./adapters/index.js";
import { App } from "./App.js";
import { createServices } from "./services/createServices.js";

const services = createServices(createNativeAdapters());

registerRootComponent(() => <App services={services} />);
