import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const PAGE_TURN_RATIO = 0.25;
const FLICK_SECONDS = 0.15;
const TIMING = { duration: 200 };

function clamp(value, min, max) {
	"worklet";
	return Math.min(Math.max(value, min), max);
}

/**
 * One drag either turns the page or, while zoomed in, moves the picture, so the two never compete.
 * `position` is the fractional page index; `imageSize` is the current picture's size at zoom 1.
 */
export function usePagerGestures({ index, pageCount, pageSize, imageSize, onIndexChange }) {
	const position = useSharedValue(index);
	const zoom = useSharedValue(1);
	const offsetX = useSharedValue(0);
	const offsetY = useSharedValue(0);

	useEffect(() => {
		position.set(withTiming(index, TIMING));
		zoom.set(1);
		offsetX.set(0);
		offsetY.set(0);
	}, [index, pageCount, position, zoom, offsetX, offsetY]);

	function clampOffset(x, y, newZoom) {
		"worklet";
		const maxX = Math.max(0, (imageSize.width * newZoom - pageSize.width) / 2);
		const maxY = Math.max(0, (imageSize.height * newZoom - pageSize.height) / 2);
		return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
	}

	/** Returns the offset that keeps the picture still under the focal point at `newZoom`. */
	function getFocalOffset(focalX, focalY, newZoom) {
		"worklet";
		const ratio = newZoom / zoom.get();
		const x = focalX - pageSize.width / 2;
		const y = focalY - pageSize.height / 2;
		return clampOffset(x - (x - offsetX.get()) * ratio, y - (y - offsetY.get()) * ratio, newZoom);
	}

	const pan = Gesture.Pan()
		.withTestId("pager")
		.maxPointers(1)
		.onChange((event) => {
			"worklet";
			if (zoom.get() === 1) {
				position.set(clamp(index - event.translationX / pageSize.width, -0.1, pageCount - 0.9));
				return;
			}
			const offset = clampOffset(
				offsetX.get() + event.changeX,
				offsetY.get() + event.changeY,
				zoom.get(),
			);
			offsetX.set(offset.x);
			offsetY.set(offset.y);
		})
		.onEnd((event, isCompleted) => {
			"worklet";
			const distance = -(event.translationX + event.velocityX * FLICK_SECONDS);
			const isTurning =
				isCompleted && zoom.get() === 1 && Math.abs(distance) > pageSize.width * PAGE_TURN_RATIO;
			const newIndex = isTurning ? clamp(index + Math.sign(distance), 0, pageCount - 1) : index;
			position.set(withTiming(newIndex, TIMING));
			scheduleOnRN(onIndexChange, newIndex);
		});

	const pinch = Gesture.Pinch().onChange((event) => {
		"worklet";
		const newZoom = clamp(zoom.get() * event.scaleChange, 1, MAX_ZOOM);
		const offset = getFocalOffset(event.focalX, event.focalY, newZoom);
		zoom.set(newZoom);
		offsetX.set(offset.x);
		offsetY.set(offset.y);
	});

	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.maxDistance(24)
		.onStart((event) => {
			"worklet";
			const newZoom = zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM;
			const offset = getFocalOffset(event.x, event.y, newZoom);
			zoom.set(withTiming(newZoom, TIMING));
			offsetX.set(withTiming(offset.x, TIMING));
			offsetY.set(withTiming(offset.y, TIMING));
		});

	return {
		gesture: Gesture.Simultaneous(pinch, Gesture.Race(doubleTap, pan)),
		transform: { position, zoom, offsetX, offsetY },
	};
}
