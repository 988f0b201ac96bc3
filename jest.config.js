/** Screen tests run twice: as on iOS and as on Android. */
import { availableParallelism } from "node:os";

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

export default {
	projects: ["ios", "android"].map(project),
	// Jest's default of all cores but one would leave half of a two-core machine idle.
	maxWorkers: Math.max(2, availableParallelism() - 1),
	testTimeout: 60_000,
};
