import {
	createContext,
	Fragment,
	useContext,
	useEffect,
	useId,
	useImperativeHandle,
	useRef,
	useState,
} from "react";

// The published mock is a FlatList, whose timer updates state outside act().
export { FlashList as BottomSheetFlatList } from "@shopify/flash-list";

const PortalSetterContext = createContext(null);

/** Renders modals beside `children`, as the library's portal does. Without it they render in place. */
export function BottomSheetModalProvider({ children }) {
	const [elementsById, setElementsById] = useState({});
	return (
		<PortalSetterContext value={setElementsById}>
			{children}
			{Object.entries(elementsById).map(([id, element]) => (
				<Fragment key={id}>{element}</Fragment>
			))}
		</PortalSetterContext>
	);
}

function Portal({ children }) {
	const id = useId();
	const setElementsById = useContext(PortalSetterContext);
	useEffect(() => {
		const setElement = (element) =>
			setElementsById?.((elements) => ({ ...elements, [id]: element }));
		setElement(children);
		return () => setElement(null);
	}, [id, children, setElementsById]);
	return setElementsById ? null : children;
}

/** The published mock renders a modal's content even while it is dismissed; this one does not. */
export function BottomSheetModal({
	ref,
	children,
	containerComponent: Container = Fragment,
	onDismiss,
}) {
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

	return isPresented ? (
		<Portal>
			<Container>{children}</Container>
		</Portal>
	) : null;
}
