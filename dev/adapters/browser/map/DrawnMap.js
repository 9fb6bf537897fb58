import { useState } from "react";
import { View } from "react-native";
import { getMapRegion } from "../../../../frontend/utils/mapRegion.js";
import { createProjection } from "./projection.js";
import { Terrain } from "./Terrain.js";

const PIN = "M0 0C-4-8-13-16-13-25a13 13 0 0 1 26 0C13-16 4-8 0 0Z";

function MarkerShape({ kind, color, initials }) {
	if (kind !== "technician") {
		return (
			<>
				<ellipse rx={6} ry={2.5} fill="rgba(0, 0, 0, 0.25)" />
				<path d={PIN} fill={color} stroke="white" strokeWidth={2} />
				<circle cy={-25} r={4.5} fill="white" />
			</>
		);
	}
	const radius = initials ? 16 : 8;
	return (
		<>
			<circle r={radius + 7} fill={color} opacity={0.18} />
			<circle r={radius} fill={color} stroke="white" strokeWidth={2.5} />
			<text y={4.5} fill="white" fontSize={12} fontWeight={700} textAnchor="middle">
				{initials}
			</text>
		</>
	);
}

function MapDrawing({ size, markers, path = [], pathColor, isDark, onMarkerPress }) {
	const project = createProjection(getMapRegion({ markers, path }), size);
	const points = path
		.map(project)
		.map(({ x, y }) => `${x},${y}`)
		.join(" ");
	return (
		<svg {...size} fill="none" strokeLinecap="round" strokeLinejoin="round" style={svgStyle}>
			<Terrain {...size} isDark={isDark} />
			<polyline points={points} stroke={isDark ? "#0A1120" : "white"} strokeWidth={9} />
			<polyline points={points} stroke={pathColor} strokeWidth={5} />
			{markers.map((marker) => {
				const { x, y } = project(marker);
				return (
					<g
						key={marker.id}
						role={onMarkerPress ? "button" : "img"}
						aria-label={marker.label}
						transform={`translate(${x} ${y})`}
						onClick={() => onMarkerPress?.(marker)}
					>
						<MarkerShape {...marker} />
					</g>
				);
			})}
		</svg>
	);
}

/** Markers and route are to scale; the streets behind them are decoration. */
export function DrawnMap({ style, ...drawingProps }) {
	const [size, setSize] = useState(null);

	function handleLayout({ nativeEvent: { layout } }) {
		setSize(layout.width > 0 ? { width: layout.width, height: layout.height } : null);
	}

	return (
		<View style={style} onLayout={handleLayout}>
			{size && <MapDrawing size={size} {...drawingProps} />}
		</View>
	);
}

const svgStyle = { position: "absolute" };
