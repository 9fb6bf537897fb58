import Constants from "expo-constants";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform, StyleSheet, Text, View } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";
import { getMapRegion } from "../utils/mapRegion.js";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toCoordinate({ lat, lng }) {
	return { latitude: lat, longitude: lng };
}

function MapMarker({ marker, onPress }) {
	const { kind, color, label, initials } = marker;
	const props = { coordinate: toCoordinate(marker), accessibilityLabel: label, onPress };
	if (kind !== "technician") {
		return <Marker {...props} pinColor={color} />;
	}
	return (
		<Marker {...props} anchor={CENTER_ANCHOR}>
			<View style={[styles.dot, initials && styles.largeDot, { backgroundColor: color }]}>
				<Text allowFontScaling={false} style={styles.initials}>
					{initials}
				</Text>
			</View>
		</Marker>
	);
}

function NativeMapView({
	style,
	markers,
	path = [],
	pathColor,
	isDark,
	isInteractive,
	onMarkerPress,
}) {
	const mapRef = useRef(null);
	const [isReady, setIsReady] = useState(false);
	const region = getMapRegion({ markers, path });

	// A map that the user can pan is fitted again only when a marker is added or removed.
	const fitKey = JSON.stringify(isInteractive ? markers.map(({ id }) => id).sort() : region);
	const fitRegion = useEffectEvent(() => mapRef.current.animateToRegion(region));
	useEffect(() => {
		if (isReady) {
			fitRegion();
		}
	}, [fitKey, isReady]);

	// Android reads userInterfaceStyle only when the view is created, hence the key.
	return (
		<View style={style} pointerEvents={isInteractive ? "auto" : "none"}>
			<MapView
				key={isDark ? "dark" : "light"}
				ref={mapRef}
				style={StyleSheet.absoluteFill}
				initialRegion={region}
				userInterfaceStyle={isDark ? "dark" : "light"}
				pitchEnabled={false}
				rotateEnabled={false}
				toolbarEnabled={false}
				onMapReady={() => setIsReady(true)}
			>
				{path.length > 1 && (
					<Polyline coordinates={path.map(toCoordinate)} strokeColor={pathColor} strokeWidth={5} />
				)}
				{markers.map((marker) => (
					<MapMarker
						key={`${marker.id} ${marker.color}`}
						marker={marker}
						onPress={() => onMarkerPress?.(marker)}
					/>
				))}
			</MapView>
		</View>
	);
}

export const map = {
	// Android crashes when a MapView mounts without a Google Maps key.
	isAvailable: Platform.OS === "ios" || Constants.expoConfig?.extra?.hasAndroidMapsKey === true,
	View: NativeMapView,
};

const styles = StyleSheet.create({
	dot: {
		width: 20,
		height: 20,
		borderRadius: 17,
		borderWidth: 2.5,
		borderColor: "white",
		alignItems: "center",
		justifyContent: "center",
	},
	largeDot: { width: 34, height: 34 },
	initials: { color: "white", fontSize: 12, fontWeight: "700" },
});
