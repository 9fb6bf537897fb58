import { Pressable } from "react-native";
import Animated, {
	useAnimatedStyle,
	useReducedMotion,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button that dims while pressed, and shrinks unless the system asks for reduced motion. */
export function PressableScale({ pressedScale = 0.97, isDisabled, style, ...pressableProps }) {
	const pressProgress = useSharedValue(0);
	const scaleRange = useReducedMotion() ? 0 : 1 - pressedScale;
	const pressStyle = useAnimatedStyle(() => ({
		opacity: 1 - 0.25 * pressProgress.get(),
		transform: [{ scale: 1 - scaleRange * pressProgress.get() }],
	}));

	return (
		<AnimatedPressable
			role="button"
			disabled={isDisabled}
			onPressIn={() => pressProgress.set(withTiming(1, { duration: 60 }))}
			onPressOut={() => pressProgress.set(withTiming(0, { duration: 140 }))}
			style={[style, pressStyle]}
			{...pressableProps}
		/>
	);
}
