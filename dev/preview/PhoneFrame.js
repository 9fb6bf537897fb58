import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";

export const PHONE_SIZES = {
	"360 × 640": { width: 360, height: 640 },
	"390 × 800": { width: 390, height: 800 },
	"430 × 932": { width: 430, height: 932 },
};

const FRAME_AND_MARGIN_HEIGHT = 96;
const BANNER_DURATION_MS = 8000;

function NotificationBanner({ device }) {
	const [notification, setNotification] = useState(null);

	useEffect(() => device.subscribeToNotifications(setNotification), [device]);
	useEffect(() => {
		const timer = setTimeout(() => setNotification(null), BANNER_DURATION_MS);
		return () => clearTimeout(timer);
	}, [notification]);

	function openNotification() {
		device.setActive(true);
		device.tapNotification(notification);
		setNotification(null);
	}

	return (
		notification && (
			<button className="notification" onClick={openNotification}>
				<strong>{notification.title}</strong>
				{notification.body}
			</button>
		)
	);
}

export function PhoneFrame({ device, size }) {
	const { height: windowHeight } = useWindowDimensions();
	const scale = Math.min(1, windowHeight / (size.height + FRAME_AND_MARGIN_HEIGHT));

	return (
		<div className="phone" style={{ transform: `scale(${scale})` }}>
			<iframe title="Layby" src={window.location.href} {...size} />
			{device && <NotificationBanner device={device} />}
		</div>
	);
}
