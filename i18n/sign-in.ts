export const signIn = {
	invitation: "Sign in once with a connection, and work without one for 30 days.",
	fields: { operatorCode: "Operator code", username: "Username", password: "Password" },
	action: "Sign in",
	working: "Signing in",
	skipDownloads: "Continue without waiting",
	otherTab: {
		title: "The app is open in another tab",
		hint: "It runs in one tab at a time, so that no draft is lost.",
	},
	takeOver: "Use it here",
	insecure: {
		title: "Open this address over HTTPS",
		hint: "Over plain HTTP, the browser can neither protect your password nor verify the data.",
	},
	refusals: {
		invalidCredentials: "Invalid credentials",
		accountDisabled: "Account disabled",
		noConnection: "No connection: signing in needs one",
		tooManyAttempts: "Too many failed attempts: wait a little, then try again",
		serverFault: "The server could not sign you in: try again",
		wrongClock: "This device's date is more than 30 days ahead: correct it, then sign in",
		storageFault: "This device could not store the session: free some space",
	},
	endings: {
		signedOut: undefined,
		cleared: undefined,
		otherTab: undefined,
		locked: {
			title: "Your session has expired",
			detail: "Sign in again or, if this device's date is wrong, correct it. Your saved records are kept.",
		},
		expired: { title: "Your session has expired", detail: "Sign in again. Your saved records are kept." },
		revoked: { title: "Your session was ended", detail: "Sign in again. Your saved records are kept." },
		disabled: { title: "Account disabled", detail: "Its data has been cleared from this device." },
	},
};
