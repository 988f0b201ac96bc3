/** Screen tests run twice: as on iOS and as on Android. */

// Libraries that publish only source or ES modules, which Jest must compile.
const COMPILED = [
	"@?react-native",
	"@?expo",
	"@react-navigation",
	"standard-navigation",
	"nanoid",
	"intl-messageformat",
	"@formatjs",
];

const project = (platform) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	testMatch: ["<rootDir>/app/tests/**/*.test.jsx"],
	setupFilesAfterEnv: ["<rootDir>/app/tests/setup.js"],
	modulePathIgnorePatterns: ["<rootDir>/\\."],
	transformIgnorePatterns: [
		`/node_modules/(?!${COMPILED.join("|")})`,
		"/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/",
	],
});

export default { projects: ["ios", "android"].map(project), testTimeout: 60_000 };
