import { AcceptInvitationScreen } from "../screens/Account/AcceptInvitationScreen.js";
import { ChangePasswordScreen } from "../screens/Account/ChangePasswordScreen.js";
import { ForgotPasswordScreen } from "../screens/Account/ForgotPasswordScreen.js";
import { AnnotationScreen } from "../screens/AnnotationScreen.js";
import { CameraScreen } from "../screens/Camera/CameraScreen.js";
import { CollectionsScreen } from "../screens/Collections/CollectionsScreen.js";
import { CompanyCollectionsScreen } from "../screens/Collections/CompanyCollectionsScreen.js";
import { CompanySettingsScreen } from "../screens/CompanySettings/CompanySettingsScreen.js";
import { DashboardScreen } from "../screens/Dashboard/DashboardScreen.js";
import { DropOffScreen } from "../screens/DropOff/DropOffScreen.js";
import { MissionDetailScreen } from "../screens/MissionDetail/MissionDetailScreen.js";
import { EditMissionScreen } from "../screens/MissionForm/EditMissionScreen.js";
import { NewMissionScreen } from "../screens/MissionForm/NewMissionScreen.js";
import { CardChecksScreen } from "../screens/Payments/CardChecksScreen.js";
import { PaymentDetailScreen } from "../screens/Payments/PaymentDetailScreen.js";
import { PaymentFormScreen } from "../screens/Payments/PaymentFormScreen.js";
import { PaymentReviewScreen } from "../screens/Payments/PaymentReviewScreen.js";
import { PaymentsScreen } from "../screens/Payments/PaymentsScreen.js";
import { PhotosScreen } from "../screens/Photos/PhotosScreen.js";
import { PhotoViewerScreen } from "../screens/PhotoViewer/PhotoViewerScreen.js";
import { SearchScreen } from "../screens/Search/SearchScreen.js";
import { SettingsScreen } from "../screens/Settings/SettingsScreen.js";
import { SignaturePadScreen } from "../screens/SignaturePadScreen.js";
import { SignaturesScreen } from "../screens/SignaturesScreen.js";
import { SignInScreen } from "../screens/SignInScreen.js";
import { SketchScreen } from "../screens/SketchScreen.js";
import { StepCaptureScreen } from "../screens/StepCapture/StepCaptureScreen.js";
import { SyncQueueScreen } from "../screens/SyncQueue/SyncQueueScreen.js";
import { TechniciansScreen } from "../screens/Technicians/TechniciansScreen.js";
import { UserDetailScreen } from "../screens/Users/UserDetailScreen.js";
import { UsersScreen } from "../screens/Users/UsersScreen.js";

// On iOS the back swipe can start anywhere on the screen, where it would take a stroke or a page turn.
const NO_BACK_SWIPE = { gestureEnabled: false };

function hasPaymentsModule({ modules }) {
	return modules.payments;
}

function isAdministrator({ user }) {
	return user.role === "admin";
}

/** The first route of each list is the initial screen. */
export const SIGNED_OUT_ROUTES = [
	{ name: "SignIn", component: SignInScreen },
	{ name: "ForgotPassword", component: ForgotPasswordScreen },
	{ name: "AcceptInvitation", component: AcceptInvitationScreen },
];

/**
 * Each route is `{name, component, options?, isAllowed?(session)}`. When `isAllowed` turns false,
 * as when a module is switched off, the navigator drops the screen even if it is open.
 */
export const SIGNED_IN_ROUTES = [
	{ name: "Dashboard", component: DashboardScreen },
	{ name: "Search", component: SearchScreen },
	{ name: "NewMission", component: NewMissionScreen },
	{ name: "MissionDetail", component: MissionDetailScreen },
	{ name: "EditMission", component: EditMissionScreen },
	{
		name: "StepCapture",
		component: StepCaptureScreen,
		// A back swipe from mid-screen would take a drag of the fuel gauge.
		options: { fullScreenGestureEnabled: false },
	},
	{ name: "Photos", component: PhotosScreen },
	{ name: "Camera", component: CameraScreen },
	{ name: "PhotoViewer", component: PhotoViewerScreen, options: NO_BACK_SWIPE },
	{ name: "Annotation", component: AnnotationScreen, options: NO_BACK_SWIPE },
	{
		name: "Sketch",
		component: SketchScreen,
		options: NO_BACK_SWIPE,
		isAllowed: ({ modules }) => modules.sketches,
	},
	{ name: "Signatures", component: SignaturesScreen },
	{ name: "SignaturePad", component: SignaturePadScreen, options: NO_BACK_SWIPE },
	{ name: "DropOff", component: DropOffScreen },
	{ name: "Payments", component: PaymentsScreen, isAllowed: hasPaymentsModule },
	{ name: "PaymentForm", component: PaymentFormScreen, isAllowed: hasPaymentsModule },
	{
		name: "PaymentReview",
		component: PaymentReviewScreen,
		options: NO_BACK_SWIPE,
		isAllowed: hasPaymentsModule,
	},
	{ name: "PaymentDetail", component: PaymentDetailScreen, isAllowed: hasPaymentsModule },
	{ name: "Collections", component: CollectionsScreen, isAllowed: hasPaymentsModule },
	{
		name: "CompanyCollections",
		component: CompanyCollectionsScreen,
		isAllowed: (session) => isAdministrator(session) && hasPaymentsModule(session),
	},
	{ name: "CardChecks", component: CardChecksScreen, isAllowed: isAdministrator },
	{
		name: "Technicians",
		component: TechniciansScreen,
		// A back swipe from mid-screen would take a drag of the map.
		options: { fullScreenGestureEnabled: false },
		isAllowed: (session) => session.isDispatcher,
	},
	{ name: "Settings", component: SettingsScreen },
	{ name: "SyncQueue", component: SyncQueueScreen },
	{ name: "ChangePassword", component: ChangePasswordScreen },
	{ name: "CompanySettings", component: CompanySettingsScreen, isAllowed: isAdministrator },
	{ name: "Users", component: UsersScreen, isAllowed: isAdministrator },
	{ name: "UserDetail", component: UserDetailScreen, isAllowed: isAdministrator },
];
