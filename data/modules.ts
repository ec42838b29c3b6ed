/** The seven modules, in the order of a flight. Feeds both the tabs and Home's tiles. */
export const MODULES = [
	{ id: "weight-balance", icon: "scale-outline", route: "/weight-balance" },
	{ id: "takeoff", icon: "trending-up-outline", route: "/takeoff" },
	{ id: "landing", icon: "trending-down-outline", route: "/landing" },
	{ id: "mel", icon: "construct-outline", route: "/mel" },
	{ id: "documents", icon: "library-outline", route: "/documents" },
	{ id: "checklists", icon: "checkbox-outline", route: "/checklists" },
	{ id: "tools", icon: "partly-sunny-outline", route: "/tools" },
] as const;
