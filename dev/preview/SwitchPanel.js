import { useEffect, useReducer } from "react";

const PERMISSION_NAMES = { camera: "Camera", location: "Location", notifications: "Notifications" };

const PERMISSION_STATES = {
	granted: "Allowed",
	undetermined: "Not asked yet",
	denied: "Refused",
	blocked: "Off in Settings",
};

const POSITIONS = {
	"53.8321,-1.5334": "Chapel Allerton",
	"53.7974,-1.5438": "Leeds centre",
	"53.9003,-1.5119": "Harewood",
	"53.7938,-1.7524": "Bradford",
};

const CLOCK_OFFSETS = { 0: "Correct", 7200000: "2 hours fast", "-7200000": "2 hours slow" };

export function SelectRow({ label, options, value, onChange }) {
	return (
		<label>
			{label}
			<select value={value} onChange={(event) => onChange(event.target.value)}>
				{!(value in options) && <option>{value}</option>}
				{Object.entries(options).map(([optionValue, optionLabel]) => (
					<option key={optionValue} value={optionValue}>
						{optionLabel}
					</option>
				))}
			</select>
		</label>
	);
}

function ToggleRow({ label, value, onChange }) {
	return (
		<label>
			{label}
			<input type="checkbox" role="switch" checked={value} onChange={() => onChange(!value)} />
		</label>
	);
}

export function SwitchPanel({ device }) {
	const [, rerender] = useReducer((count) => count + 1, 0);
	const { switches } = device;

	useEffect(() => device.subscribeToSwitches(rerender), [device]);

	function changePosition(value) {
		const [lat, lng] = value.split(",").map(Number);
		device.setPosition({ lat, lng });
	}

	return (
		<>
			<section>
				<h2>Device</h2>
				<ToggleRow label="Network" value={switches.isOnline} onChange={device.setOnline} />
				<ToggleRow label="App in front" value={switches.isActive} onChange={device.setActive} />
				<ToggleRow label="No GPS fix" value={switches.isGpsSilent} onChange={device.setGpsSilent} />
				<ToggleRow label="Storage full" value={switches.isDiskFull} onChange={device.setDiskFull} />
				<SelectRow
					label="Position"
					options={POSITIONS}
					value={`${switches.position.lat},${switches.position.lng}`}
					onChange={changePosition}
				/>
				<SelectRow
					label="Clock"
					options={CLOCK_OFFSETS}
					value={switches.clockOffsetMs}
					onChange={(value) => device.setClockOffset(Number(value))}
				/>
				<label>
					Camera file
					<input type="file" onChange={(event) => device.setCameraFile(event.target.files[0])} />
				</label>
			</section>
			<section>
				<h2>Permissions</h2>
				{Object.entries(PERMISSION_NAMES).map(([name, label]) => (
					<SelectRow
						key={name}
						label={label}
						options={PERMISSION_STATES}
						value={switches.permissions[name]}
						onChange={(state) => device.setPermission(name, state)}
					/>
				))}
			</section>
		</>
	);
}
