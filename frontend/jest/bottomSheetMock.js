import { useImperativeHandle, useRef, useState } from "react";

// The published mock is a FlatList, whose timer updates state outside act().
export { FlashList as BottomSheetFlatList } from "@shopify/flash-list";

/** The published mock renders a modal's content even while it is dismissed; this one does not. */
export function BottomSheetModal({ ref, children, onDismiss }) {
	const [isPresented, setIsPresented] = useState(false);
	const isPresentedRef = useRef(false);

	function present() {
		isPresentedRef.current = true;
		setIsPresented(true);
	}

	function dismiss() {
		if (isPresentedRef.current) {
			isPresentedRef.current = false;
			setIsPresented(false);
			onDismiss?.();
		}
	}

	useImperativeHandle(ref, () => ({ present, dismiss, close: dismiss, forceClose: dismiss }));

	return isPresented ? children : null;
}
