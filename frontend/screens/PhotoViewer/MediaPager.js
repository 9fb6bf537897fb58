import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { fitImage } from "../../domain/drawing/viewport.js";
import { getMediaTitle } from "../../domain/gallery.js";
import { SPACING } from "../../theme/tokens.js";
import { MediaImage } from "../shared/MediaImage.js";
import { usePagerGestures } from "./usePagerGestures.js";

/** Swipe to turn, pinch or double-tap to zoom. Only the current page and its neighbours are mounted. */
export function MediaPager({ items, index, onIndexChange }) {
	const [pageSize, setPageSize] = useState({ width: 1, height: 1 });
	const { gesture, transform } = usePagerGestures({
		index,
		pageCount: items.length,
		pageSize,
		imageSize: fitImage(items[index], pageSize),
		onIndexChange,
	});

	function updatePageSize({ nativeEvent: { layout } }) {
		if (layout.width > 0) {
			setPageSize({ width: layout.width, height: layout.height });
		}
	}

	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} style={styles.pager} onLayout={updatePageSize}>
				{items.map(
					(media, pageIndex) =>
						Math.abs(pageIndex - index) <= 1 && (
							<Page
								key={media.id}
								media={media}
								pageIndex={pageIndex}
								isCurrent={pageIndex === index}
								pageWidth={pageSize.width + SPACING.lg}
								{...transform}
							/>
						),
				)}
			</View>
		</GestureDetector>
	);
}

function Page({ media, pageIndex, isCurrent, pageWidth, position, zoom, offsetX, offsetY }) {
	const pageStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateX: (pageIndex - position.get()) * pageWidth + (isCurrent ? offsetX.get() : 0) },
			{ translateY: isCurrent ? offsetY.get() : 0 },
			{ scale: isCurrent ? zoom.get() : 1 },
		],
	}));
	return (
		<Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, pageStyle]}>
			<View
				accessible
				role="img"
				aria-label={getMediaTitle(media)}
				style={StyleSheet.absoluteFill}
			/>
			<MediaImage media={media} />
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	pager: { flex: 1 },
});
