export function createPermission(hardware, name) {
	return {
		getPermission: async () => hardware.switches.permissions[name],
		async requestPermission() {
			hardware.records.permissionRequests.push(name);
			if (hardware.switches.permissions[name] === "undetermined") {
				hardware.setPermission(name, "granted");
			}
			return hardware.switches.permissions[name];
		},
	};
}
